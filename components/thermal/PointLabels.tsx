import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {Size} from '../../core/thermal/grid';
import {createSteadyLabels} from '../../core/thermal/labels';
import type {Marks} from '../../core/thermal/markers';
import {MARKER_SHAPES} from '../../core/thermal/markers';
import type {PointName} from '../../core/thermal/points';
import {kindOfProbe, POINT_NAMES} from '../../core/thermal/points';
import type {Readings} from '../../core/thermal/readings';
import {
  formatReadingWithUnit,
  READING_LABELS,
} from '../../core/thermal/readings';
import type {Unit} from '../../core/thermal/units';
import {CHROME} from '../../helpers/theme';
import {PictureLabel} from './PictureLabel';

const LINE = 15;
/** Wide enough for any figure, so that a changing one moves nothing. */
const LABEL: Size = {width: 76, height: 2 * LINE + 4};
const SIZES = {spot: LABEL, reference: LABEL};

export interface PointLabelsProps {
  marks: Marks;
  readings: Readings;
  unit: Unit;
  size: Size;
  /** The point that a touch would move. */
  selected?: PointName;
}

/** Each point's name, how it reads, and its temperature. */
export const PointLabels: FC<PointLabelsProps> = ({
  marks,
  readings,
  unit,
  size,
  selected,
}) => {
  const [placeLabels] = useState(createSteadyLabels);
  const corners = placeLabels(marks, SIZES, size);
  return POINT_NAMES.filter(name => corners[name]).map(name => {
    const {colour} = MARKER_SHAPES[name];
    return (
      <PictureLabel
        key={name}
        testID={`label-${name}`}
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={[
          styles.label,
          {left: corners[name]!.x, top: corners[name]!.y, color: colour},
          name === selected && {
            backgroundColor: colour,
            color: CHROME.ground,
          },
        ]}>
        <Text
          style={
            styles.name
          }>{`${READING_LABELS[name]} ${kindOfProbe(marks.points[name]!)}\n`}</Text>
        {formatReadingWithUnit(readings, name, unit)}
      </PictureLabel>
    );
  });
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL.width,
    paddingHorizontal: 0,
    paddingVertical: 2,
    lineHeight: LINE,
    textAlign: 'center',
  },
  name: {fontSize: 11},
});
