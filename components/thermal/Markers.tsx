import mapValues from 'lodash-es/mapValues';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {fieldsFor} from '../../core/thermal/fieldsFor';
import type {Size} from '../../core/thermal/grid';
import {placeLabels} from '../../core/thermal/labels';
import type {MarkerName, Places} from '../../core/thermal/markers';
import {MARKER_RADIUS, MARKER_SHAPES} from '../../core/thermal/markers';
import type {PointName} from '../../core/thermal/points';
import {POINT_NAMES} from '../../core/thermal/points';
import type {Readings} from '../../core/thermal/readings';
import {
  formatReadingWithUnit,
  READING_LABELS,
} from '../../core/thermal/readings';
import type {Unit} from '../../core/thermal/units';
import {Marker} from './Marker';
import {PictureLabel} from './PictureLabel';

/** A label is placed before it is laid out, so its size is told from its text. */
const labelSize = ({length}: string): Size => ({
  width: 7 * length + 12,
  height: 22,
});

interface MarkersProps {
  places: Places;
  /** Null leaves the points without their temperatures. */
  readings: Readings | null;
  unit: Unit;
  size: Size;
}

/** Covers a picture with its markers, and labels the points. */
export const Markers: FC<MarkersProps> = ({places, readings, unit, size}) => {
  const labels = fieldsFor(
    POINT_NAMES.filter(name => readings && places[name]),
    '',
    name => {
      const figure = formatReadingWithUnit(readings!, name, unit);
      return name === 'spot' ? figure : `${READING_LABELS[name]} ${figure}`;
    },
  );
  const corners = placeLabels(places, mapValues(labels, labelSize), size);
  return (
    <View style={[styles.markers, size]}>
      {Object.entries(corners).map(([name, {x, y}]) => (
        <PictureLabel
          key={name}
          maxFontSizeMultiplier={1}
          style={[
            styles.placed,
            {left: x, top: y, color: MARKER_SHAPES[name as PointName].colour},
          ]}>
          {labels[name as PointName]}
        </PictureLabel>
      ))}
      {/* The extremes come last, on top. */}
      {Object.entries(places)
        .reverse()
        .map(([name, {x, y}]) => (
          <View
            key={name}
            testID={`marker-${name}`}
            style={[
              styles.placed,
              {
                left: x * size.width - MARKER_RADIUS,
                top: y * size.height - MARKER_RADIUS,
              },
            ]}>
            <Marker kind={name as MarkerName} />
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  markers: {
    position: 'absolute',
    left: 0,
    top: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  placed: {position: 'absolute'},
});
