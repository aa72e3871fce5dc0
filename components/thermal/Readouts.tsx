import mapValues from 'lodash-es/mapValues';
import omit from 'lodash-es/omit';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FigureName} from '../../core/thermal/figures';
import {
  blankFigures,
  describeFigure,
  figuresOf,
  NO_FIGURE,
} from '../../core/thermal/figures';
import {MARKER_SHAPES} from '../../core/thermal/markers';
import type {Readings} from '../../core/thermal/readings';
import type {Unit} from '../../core/thermal/units';
import {unitSign} from '../../core/thermal/units';
import {CHROME} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';
import {strings} from '../strings';

const LABEL_COLOURS: Partial<Record<FigureName, string>> = {
  ...mapValues(omit(MARKER_SHAPES, 'spot'), 'colour'),
  delta: CHROME.text,
};

interface ReadoutsProps {
  /** Null when there is nothing current to show. */
  readings: Readings | null;
  withReference: boolean;
  unit: Unit;
}

/** Each figure in a column that does not move with its value. */
export const Readouts: FC<ReadoutsProps> = ({
  readings,
  withReference,
  unit,
}) => (
  <View style={styles.readouts}>
    {(readings ? figuresOf(readings, unit) : blankFigures(withReference)).map(
      figure => (
        <View
          key={figure.name}
          accessible
          role="img"
          aria-label={
            figure.text
              ? describeFigure(figure, unit)
              : `${figure.label} ${strings.noReading}`
          }
          style={styles.column}>
          <ChromeText
            caption
            style={{color: LABEL_COLOURS[figure.name] ?? CHROME.muted}}>
            {figure.label} <ChromeText caption>{unitSign(unit)}</ChromeText>
          </ChromeText>
          <ChromeText
            adjustsFontSizeToFit
            style={[styles.figure, withReference && styles.narrow]}>
            {figure.text ?? NO_FIGURE}
          </ChromeText>
        </View>
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  readouts: {
    flexDirection: 'row',
    paddingVertical: 4,
    backgroundColor: CHROME.ground,
  },
  // As high with REF's smaller figures as without, so that the picture holds still.
  column: {flex: 1, minHeight: 44, alignItems: 'center'},
  // No lineHeight: with adjustsFontSizeToFit, iOS can then shrink text that fits.
  figure: {fontSize: 22},
  narrow: {fontSize: 17},
});
