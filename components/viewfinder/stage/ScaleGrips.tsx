import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {CHROME} from '../../../helpers/theme';
import {BAR_WIDTH} from '../../thermal/ScaleBar';
import {GRIPS} from './scaleDrag';

/** Shows where a FIX scale's bar can be held. */
export const ScaleGrips: FC = () => (
  <View style={styles.grips}>
    {GRIPS.map(name => (
      <View key={name} style={styles.grip} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grips: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -3,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  grip: {
    width: BAR_WIDTH + 6,
    height: 10,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: CHROME.ground,
    backgroundColor: CHROME.text,
  },
});
