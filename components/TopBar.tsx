import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Appbar, Text} from 'react-native-paper';
import {useNavigator} from '../helpers/navigation';
import {
  CHROME,
  CHROME_TEXT_SCALE,
  FONTS,
  GUTTER,
  TOUCH,
} from '../helpers/theme';
import {Action} from './Action';
import {strings} from './strings';

interface BarActionProps {
  label: string;
  onPress: () => void;
}

export const BarIcon: FC<BarActionProps & {icon: string}> = ({
  icon,
  label,
  onPress,
}) => (
  <Appbar.Action
    icon={icon}
    accessibilityLabel={label}
    onPress={onPress}
    iconColor={CHROME.text}
    rippleColor={CHROME.pressed}
    style={styles.icon}
  />
);

export const BarText: FC<BarActionProps> = ({label, onPress}) => (
  <Action
    kind="text"
    label={label}
    onPress={onPress}
    textColor={CHROME.text}
    maxFontSizeMultiplier={CHROME_TEXT_SCALE}
    uppercase
  />
);

export interface TopBarProps {
  title?: string;
  subtitle?: ReactNode;
  /** False hides Back, and a function takes the place of closing the screen. */
  back?: false | (() => void);
  /** What follows the title. */
  children?: ReactNode;
}

export const TopBar: FC<TopBarProps> = ({title, subtitle, back, children}) => {
  const navigator = useNavigator();
  return (
    <View style={styles.bar}>
      {back !== false && (
        <BarIcon
          icon="arrow-left"
          label={strings.back}
          onPress={back ?? navigator.back}
        />
      )}
      {title !== undefined && (
        <View style={[styles.titles, back === false && styles.first]}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            style={styles.title}>
            {title}
          </Text>
          {subtitle}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
  },
  icon: {width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0},
  titles: {flex: 1, paddingHorizontal: 8},
  first: {paddingLeft: GUTTER - 4},
  title: {color: CHROME.text, fontFamily: FONTS.medium, fontSize: 20},
});
