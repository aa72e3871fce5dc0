import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {CHROME} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';

/** One line that says why part of a picture is a flat colour. */
export const RangeNote: FC<{text: string | null}> = ({text}) => (
  <ChromeText caption adjustsFontSizeToFit style={styles.note}>
    {text}
  </ChromeText>
);

const styles = StyleSheet.create({
  note: {
    color: CHROME.warning,
    fontSize: 11,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
