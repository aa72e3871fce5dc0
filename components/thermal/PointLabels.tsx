import {useMemo} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Size} from '../../core/thermal/grid';
import {createSteadyLabels} from '../../core/thermal/labels';
import type {Marks} from '../../core/thermal/markers';
import {MARKER_SHAPES} from '../../core/thermal/markers';
import type {PointName} from '../../core/thermal/points';
import {POINT_NAMES} from '../../core/thermal/points';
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
const BARE: Size = {width: 64, height: LINE + 4};
const NAMED: Size = {...BARE, height: BARE.height + LINE};

export interface PointLabelsProps {
  marks: Marks;
  readings: Readings;
  unit: Unit;
  size: Size;
  /** The point that a touch would move. */
  selected?: PointName;
}

/** The points' temperatures, with their names once there are two. */
export const PointLabels: FC<PointLabelsProps> = ({
  marks,
  readings,
  unit,
  size,
  selected,
}) => {
  const {points} = marks;
  const isNamed = Boolean(points.reference);
  const cornersFor = useMemo(
    () =>
      createSteadyLabels(
        points.reference ? {spot: NAMED, reference: NAMED} : {spot: BARE},
        size,
      ),
    [points, size],
  );
  const corners = cornersFor(marks);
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
          isNamed &&
            name === selected && {
              backgroundColor: colour,
              color: CHROME.ground,
            },
        ]}>
        {isNamed && `${READING_LABELS[name]}\n`}
        {formatReadingWithUnit(readings, name, unit)}
      </PictureLabel>
    );
  });
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: BARE.width,
    paddingHorizontal: 0,
    paddingVertical: 2,
    lineHeight: LINE,
    textAlign: 'center',
  },
});
