import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {OVERHANG} from '../../core/thermal/markers';
import type {PaletteName} from '../../core/thermal/palettes';
import type {ScaleStops} from '../../core/thermal/stops';
import {TICK_FRACTIONS, valueAlong} from '../../core/thermal/stops';
import type {Unit} from '../../core/thermal/units';
import {formatDegrees} from '../../core/thermal/units';
import {CHROME} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';
import {Gradient} from './Gradient';

export const SCALE_COLUMN_WIDTH = 66;
export const BAR_WIDTH = 14;

/** Beside a picture, so that the scale covers none of it. */
export const ScaleColumn: FC<{children: ReactNode}> = ({children}) => (
  <View style={styles.column}>{children}</View>
);

interface ScaleBarProps {
  palette: PaletteName;
  stopsC: ScaleStops;
  unit: Unit;
}

/** The palette, upright, with the temperatures of a few of its colours. */
export const ScaleBar: FC<ScaleBarProps> = ({palette, stopsC, unit}) => (
  <View style={styles.scale}>
    <View style={styles.bar}>
      <Gradient palette={palette} towards="top" />
    </View>
    {TICK_FRACTIONS.map(fraction => (
      <View
        key={fraction}
        style={[styles.tick, {bottom: `${fraction * 100}%`}]}>
        <View style={styles.dash} />
        <ChromeText caption maxFontSizeMultiplier={1} style={styles.figure}>
          {formatDegrees(valueAlong(stopsC, fraction), unit)}
        </ChromeText>
      </View>
    ))}
  </View>
);

const TICK_HEIGHT = 16;

const styles = StyleSheet.create({
  column: {
    width: SCALE_COLUMN_WIDTH,
    paddingLeft: OVERHANG,
    paddingRight: 4,
    gap: 4,
    pointerEvents: 'box-none',
  },
  scale: {flex: 1},
  bar: {flex: 1, width: BAR_WIDTH, borderWidth: 1, borderColor: CHROME.muted},
  tick: {
    position: 'absolute',
    left: BAR_WIDTH,
    height: TICK_HEIGHT,
    marginBottom: -TICK_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  dash: {width: 4, height: 1, backgroundColor: CHROME.muted},
  figure: {color: CHROME.text},
});
