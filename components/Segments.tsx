import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CHROME, RADIUS, TOUCH} from '../helpers/theme';
import {ChromeText} from './ChromeText';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown after the label, and not spoken. */
  sign?: string;
  /** What is spoken for the sign. */
  hint?: string;
  disabled?: boolean;
}

interface SegmentsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The ground of the chosen one. */
  colour?: string;
  style?: StyleProp<ViewStyle>;
}

/** A choice of a few, on black. */
export const Segments = <Value extends string>({
  options,
  value,
  onChange,
  colour = CHROME.text,
  style,
}: SegmentsProps<Value>): ReactNode => (
  <View style={[styles.segments, style]}>
    {options.map(option => {
      const chosen = option.value === value;
      return (
        <TouchableRipple
          key={option.value}
          role="button"
          aria-label={option.label}
          accessibilityHint={option.hint}
          aria-selected={chosen}
          disabled={option.disabled}
          rippleColor={CHROME.pressed}
          onPress={() => onChange(option.value)}
          style={[styles.segment, chosen && {backgroundColor: colour}]}>
          <ChromeText
            adjustsFontSizeToFit
            style={[
              styles.text,
              chosen && styles.chosenText,
              option.disabled && styles.disabled,
            ]}>
            {option.label}
            {option.sign}
          </ChromeText>
        </TouchableRipple>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: CHROME.raised,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {fontSize: 13},
  chosenText: {color: CHROME.ground},
  disabled: {color: CHROME.disabled},
});
