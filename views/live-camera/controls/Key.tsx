import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {TouchableRippleProps} from 'react-native-paper';
import {CHROME, RADIUS, TOUCH} from '../../../helpers/theme';

interface KeyProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  /** What is spoken for it. */
  label: string;
  children: ReactNode;
}

/** A button of the live screen. */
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

const styles = StyleSheet.create({
  key: {
    flex: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: CHROME.raised,
  },
  disabled: {opacity: 0.45},
  face: {
    minHeight: TOUCH,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
