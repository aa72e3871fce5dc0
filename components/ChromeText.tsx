import type {FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {CHROME, CHROME_TEXT_SCALE, FONTS} from '../helpers/theme';

interface ChromeTextProps extends TextProps {
  caption?: boolean;
}

/** A line of text on black or on a picture. Its figures keep their width. */
export const ChromeText: FC<ChromeTextProps> = ({caption, style, ...rest}) => (
  <Text
    numberOfLines={1}
    maxFontSizeMultiplier={CHROME_TEXT_SCALE}
    style={[styles.text, caption && styles.caption, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  text: {
    color: CHROME.text,
    fontFamily: FONTS.medium,
    fontSize: 14,
    fontVariant: ['tabular-nums'],
  },
  caption: {color: CHROME.muted, fontSize: 12},
});
