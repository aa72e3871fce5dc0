import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ReadingName, Readings} from '../../core/thermal/readings';
import {
  formatReading,
  READING_LABELS,
  READING_NAMES,
} from '../../core/thermal/readings';
import type {Unit} from '../../core/thermal/units';
import {unitSign} from '../../core/thermal/units';
import {CHROME} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';
import {strings} from '../strings';

const LABEL_COLOURS: Partial<Record<ReadingName, string>> = {
  min: CHROME.cold,
  max: CHROME.hot,
};

interface ReadoutsProps {
  /** Null when there is nothing current to show. */
  readings: Readings | null;
  unit: Unit;
}

/** MIN, MAX, AVG and SPOT, each in a column that never moves. */
export const Readouts: FC<ReadoutsProps> = ({readings, unit}) => (
  <View style={styles.readouts}>
    {READING_NAMES.map(name => {
      const label = READING_LABELS[name];
      const figure = readings && formatReading(readings, name, unit);
      const spoken = figure ? `${figure} ${unitSign(unit)}` : strings.noReading;
      return (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${label} ${spoken}`}
          style={styles.column}>
          <ChromeText
            caption
            style={{color: LABEL_COLOURS[name] ?? CHROME.muted}}>
            {label} <ChromeText caption>{unitSign(unit)}</ChromeText>
          </ChromeText>
          <ChromeText adjustsFontSizeToFit style={styles.figure}>
            {figure ?? '–'}
          </ChromeText>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  readouts: {
    flexDirection: 'row',
    paddingVertical: 6,
    backgroundColor: CHROME.ground,
  },
  column: {flex: 1, alignItems: 'center'},
  figure: {fontSize: 22},
});
