import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {TextProps} from 'react-native';
import {CHROME} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';

/** A few words on a picture, legible on any colour. */
export const PictureLabel: FC<TextProps> = ({style, ...rest}) => (
  <ChromeText style={[styles.label, style]} {...rest} />
);

const styles = StyleSheet.create({
  label: {
    backgroundColor: CHROME.strip,
    fontSize: 13,
    paddingHorizontal: 6,
    paddingVertical: 3,
    pointerEvents: 'none',
  },
});
