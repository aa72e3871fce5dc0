import {memo} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {CORNERS} from '../../core/thermal/boxes';
import {MARKER_SHAPES} from '../../core/thermal/markers';
import type {Box, PointName} from '../../core/thermal/points';
import {CHROME} from '../../helpers/theme';

interface BoxOutlineProps {
  name: PointName;
  box: Box;
  /** Shows the corners by which a finger resizes it. */
  isSelected: boolean;
}

const HANDLE = 10;

const percent = (fraction: number) => `${fraction * 100}%` as const;

const Outline: FC<BoxOutlineProps> = ({name, box, isSelected}) => {
  const {colour, isDashed} = MARKER_SHAPES[name];
  const place = {
    left: percent(box.left),
    top: percent(box.top),
    width: percent(box.right - box.left),
    height: percent(box.bottom - box.top),
  };
  return (
    <View testID={`box-${name}`} style={[styles.box, place]}>
      <View style={styles.edge} />
      <View
        style={[styles.line, {borderColor: colour}, isDashed && styles.dashed]}
      />
      {isSelected &&
        CORNERS.map(([side, end]) => (
          <View
            key={side + end}
            style={[
              styles.handle,
              {
                [side]: -HANDLE / 2,
                [end]: -HANDLE / 2,
                backgroundColor: colour,
              },
            ]}
          />
        ))}
    </View>
  );
};

/** Edged in black, to show on any colour. */
export const BoxOutline = memo(Outline);

const styles = StyleSheet.create({
  box: {position: 'absolute'},
  edge: {
    position: 'absolute',
    inset: -3,
    borderWidth: 4,
    borderColor: CHROME.ground,
  },
  line: {position: 'absolute', inset: -2, borderWidth: 2},
  dashed: {borderStyle: 'dashed'},
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderWidth: 1,
    borderColor: CHROME.ground,
  },
});
