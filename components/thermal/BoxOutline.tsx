import {memo} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import type {Area} from '../../core/thermal/area';
import {sizeOf} from '../../core/thermal/area';
import {CORNERS} from '../../core/thermal/boxes';
import type {Size} from '../../core/thermal/grid';
import {MARKER_SHAPES} from '../../core/thermal/markers';
import {areaOn, gripOf, handleOf} from '../../core/thermal/outlines';
import type {Box, PointName} from '../../core/thermal/points';
import {CHROME} from '../../helpers/theme';

interface BoxOutlineProps {
  name: PointName;
  box: Box;
  /** Of the picture. */
  size: Size;
  /** Shows the handles by which a finger resizes it. */
  isSelected: boolean;
}

const placedAt = (area: Area): ViewStyle => ({
  position: 'absolute',
  left: area.left,
  top: area.top,
  ...sizeOf(area),
});

const Outline: FC<BoxOutlineProps> = ({name, box, size, isSelected}) => {
  const {colour, isDashed} = MARKER_SHAPES[name];
  const area = areaOn(box, size);
  return (
    <>
      <View testID={`box-${name}`} style={placedAt(area)}>
        <View style={styles.edge} />
        <View
          style={[
            styles.line,
            {borderColor: colour},
            isDashed && styles.dashed,
          ]}
        />
      </View>
      {isSelected &&
        CORNERS.map(corner => (
          <View
            key={corner.join()}
            testID={`handle-${corner.join('-')}`}
            style={[
              placedAt(handleOf(gripOf(area), corner)),
              styles.handle,
              {backgroundColor: colour},
            ]}
          />
        ))}
    </>
  );
};

/** Edged in black, to show on any colour. */
export const BoxOutline = memo(Outline);

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    inset: -3,
    borderWidth: 4,
    borderColor: CHROME.ground,
  },
  line: {position: 'absolute', inset: -2, borderWidth: 2},
  dashed: {borderStyle: 'dashed'},
  handle: {borderWidth: 1, borderColor: CHROME.ground},
});
