import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, TouchableRipple} from 'react-native-paper';
import type {TouchableRippleProps} from 'react-native-paper';
import {CHROME, RADIUS, TOUCH} from '../../../helpers/theme';
import {ChromeText} from '../../ChromeText';

interface KeyProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  /** What is spoken for it. */
  label: string;
  children: ReactNode;
}

export const KEY_GAP = 4;

/** A button on black. */
export const Key: FC<KeyProps> = ({label, children, ...rest}) => (
  <TouchableRipple
    role="button"
    aria-label={label}
    rippleColor={CHROME.pressed}
    style={[styles.key, rest.disabled && styles.disabled]}
    {...rest}>
    <View style={styles.face}>{children}</View>
  </TouchableRipple>
);

interface IconKeyProps extends Omit<KeyProps, 'children' | 'label'> {
  icon: string;
  caption: string;
  label?: string;
  colour?: string;
}

export const IconKey: FC<IconKeyProps> = ({
  icon,
  caption,
  label = caption,
  colour,
  ...rest
}) => (
  <Key label={label} {...rest}>
    <Icon source={icon} size={20} color={colour ?? CHROME.text} />
    <ChromeText
      caption
      adjustsFontSizeToFit
      style={colour !== undefined && {color: colour}}>
      {caption}
    </ChromeText>
  </Key>
);

/** Keys that share one side of a row. */
export const KeyGroup: FC<{children: ReactNode}> = ({children}) => (
  <View style={styles.group}>{children}</View>
);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: CHROME.raised,
  },
  group: {flex: 1, flexDirection: 'row', gap: KEY_GAP},
  disabled: {opacity: 0.45},
  face: {
    minHeight: TOUCH,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
