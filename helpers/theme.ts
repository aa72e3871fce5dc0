import mapValues from 'lodash-es/mapValues';
import {MD3DarkTheme, MD3LightTheme, useTheme} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';

export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

/** The top bar, the live screen and whatever lies on a picture, in both schemes. */
export const CHROME = {
  ground: '#000000',
  raised: '#26262a',
  strip: '#000000a6',
  text: '#ffffff',
  muted: '#b0b3b8',
  disabled: '#6b6e75',
  pressed: '#ffffff40',
  warning: '#ffc233',
};

/** The smallest side of anything that can be tapped, in gloves. */
export const TOUCH = 48;
/** An unsteady finger that slips less than this has still tapped. */
export const SHAKE = 7;
export const GUTTER = 16;
export const RADIUS = 4;
/** The most that text may grow where it shares the screen with a picture. */
export const CHROME_TEXT_SCALE = 1.3;

const LIGHT = {
  background: '#ffffff',
  raised: '#f2f3f5',
  text: '#1d1d1f',
  muted: '#5c5f66',
  action: '#0b4fd0',
  onAction: '#ffffff',
  chosen: '#dce8ff',
  hairline: '#d9dbe0',
  error: '#c01818',
  warning: '#7a4b00',
};

export type Roles = typeof LIGHT;

const DARK: Roles = {
  background: '#1c1c1e',
  raised: '#2c2c2f',
  text: '#f5f5f5',
  muted: '#b0b3b8',
  action: '#9cc7ff',
  onAction: '#04214d',
  chosen: '#24426e',
  hairline: '#3e3f43',
  error: '#ff9a90',
  warning: CHROME.warning,
};

export type Theme = MD3Theme & {roles: Roles};

// Each weight is a family of its own, which is what Android and iOS agree on.
const fonts = mapValues(MD3LightTheme.fonts, font => ({
  ...font,
  fontFamily: font.fontWeight === '500' ? FONTS.medium : FONTS.regular,
  fontWeight: 'normal',
  letterSpacing: 0,
})) as MD3Theme['fonts'];

const toPaper = (base: MD3Theme, roles: Roles, inverse: Roles): Theme => ({
  ...base,
  roles,
  fonts,
  // Paper multiplies this by 5 for a button's corners.
  roundness: RADIUS / 5,
  colors: {
    ...base.colors,
    primary: roles.action,
    onPrimary: roles.onAction,
    primaryContainer: roles.chosen,
    onPrimaryContainer: roles.text,
    secondaryContainer: roles.chosen,
    onSecondaryContainer: roles.text,
    background: roles.background,
    onBackground: roles.text,
    surface: roles.background,
    onSurface: roles.text,
    surfaceVariant: roles.raised,
    onSurfaceVariant: roles.muted,
    outline: roles.muted,
    outlineVariant: roles.hairline,
    error: roles.error,
    inverseSurface: inverse.raised,
    inverseOnSurface: inverse.text,
    inversePrimary: inverse.action,
    backdrop: '#00000099',
    elevation: {
      ...mapValues(base.colors.elevation, () => roles.raised),
      level0: 'transparent',
    },
  },
});

export const THEMES = {
  light: toPaper(MD3LightTheme, LIGHT, DARK),
  dark: toPaper(MD3DarkTheme, DARK, LIGHT),
};

export const useRoles = (): Roles => useTheme<Theme>().roles;
