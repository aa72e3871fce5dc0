import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CHROME} from '../../../helpers/theme';
import {ChromeText} from '../../ChromeText';

/** Dims a picture and says why, so that it never passes for a live one. */
export const Veil: FC<{text: string; children?: ReactNode}> = ({
  text,
  children,
}) => (
  <View style={styles.veil}>
    {text !== '' && (
      <ChromeText
        role="alert"
        aria-live="polite"
        numberOfLines={3}
        style={styles.text}>
        {text}
      </ChromeText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 12,
    backgroundColor: CHROME.strip,
    pointerEvents: 'box-none',
  },
  text: {
    fontSize: 18,
    textAlign: 'center',
    padding: 8,
    backgroundColor: CHROME.ground,
  },
});
