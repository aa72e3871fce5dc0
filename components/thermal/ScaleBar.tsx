import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PaletteName} from '../../core/thermal/palettes';
import {CHROME} from '../../helpers/theme';
import {Gradient} from './Gradient';

interface ScaleBarProps {
  palette: PaletteName;
  high: ReactNode;
  low: ReactNode;
}

/** The palette, upright between the labels of its two ends. */
export const ScaleBar: FC<ScaleBarProps> = ({palette, high, low}) => (
  <View style={styles.scale}>
    {high}
    <View style={styles.bar}>
      <Gradient palette={palette} towards="top" />
    </View>
    {low}
  </View>
);

const styles = StyleSheet.create({
  scale: {flex: 1, alignItems: 'flex-end', gap: 4, pointerEvents: 'box-none'},
  bar: {
    flex: 1,
    width: 14,
    borderWidth: 1,
    borderColor: CHROME.text,
    pointerEvents: 'none',
  },
});
