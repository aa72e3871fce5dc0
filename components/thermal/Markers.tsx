import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {boxOf, MARKER_RADIUS, markedPixels} from '../../core/thermal/markers';
import {POINT_NAMES} from '../../core/thermal/points';
import type {Readings} from '../../core/thermal/readings';
import {BoxOutline} from './BoxOutline';
import {Marker} from './Marker';
import type {PointLabelsProps} from './PointLabels';
import {PointLabels} from './PointLabels';

interface MarkersProps extends Omit<PointLabelsProps, 'readings'> {
  /** Null leaves the points without their temperatures. */
  readings: Readings | null;
}

/** Covers a picture with its boxes, markers and labels. A marker at its edge overhangs it. */
export const Markers: FC<MarkersProps> = ({readings, ...props}) => {
  const {marks, size, selected} = props;
  return (
    <View style={[styles.markers, size]}>
      {POINT_NAMES.map(name => {
        const box = marks.places[name] && boxOf(marks.points, name);
        return (
          box && (
            <BoxOutline
              key={name}
              name={name}
              box={box}
              size={size}
              isSelected={name === selected}
            />
          )
        );
      })}
      {readings && <PointLabels readings={readings} {...props} />}
      {markedPixels(marks).map(({name, x, y, path, colour}) => (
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
          <Marker path={path} colour={colour} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  markers: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
  placed: {position: 'absolute'},
});
