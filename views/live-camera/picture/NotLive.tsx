import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChromeText} from '../../../components/ChromeText';
import {CHROME} from '../../../helpers/theme';
import {strings} from '../strings';
import {useSession} from '../useSession';

/** Dims a frozen picture and says why, so that it never passes for a live one. */
export const NotLive: FC = () => {
  const phase = useSession(({state}) => state.phase);
  return (
    phase !== 'live' && (
      <View style={styles.veil}>
        <ChromeText
          role="alert"
          aria-live="polite"
          numberOfLines={3}
          style={styles.text}>
          {phase === 'calibrating' || phase === 'settling'
            ? strings[phase]
            : strings.stalled}
        </ChromeText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 72,
    backgroundColor: CHROME.strip,
    pointerEvents: 'none',
  },
  text: {
    fontSize: 18,
    textAlign: 'center',
    padding: 8,
    backgroundColor: CHROME.ground,
  },
});
