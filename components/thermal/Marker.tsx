import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {MarkerName} from '../../core/thermal/markers';
import {ARROW_PATHS} from '../../core/thermal/markers';
import {CHROME} from '../../helpers/theme';

const SIDE = 48;

/** Each shape is drawn around 0,0, which is the pixel that it points at. */
const SHAPES = {
  max: {d: ARROW_PATHS.max, fill: CHROME.hot},
  min: {d: ARROW_PATHS.min, fill: CHROME.cold},
  spot: {
    d: 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0 -18 0M-18 0H-4M4 0H18M0 -18V-4M0 4V18',
    fill: 'none',
  },
};

/** Points at the top left corner of its parent. */
export const Marker: FC<{kind: MarkerName}> = ({kind}) => (
  <Svg
    width={SIDE}
    height={SIDE}
    viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}
    style={styles.marker}>
    <Path
      d={SHAPES[kind].d}
      fill="none"
      stroke={CHROME.ground}
      strokeWidth={3.5}
      strokeLinejoin="round"
    />
    <Path
      {...SHAPES[kind]}
      stroke={CHROME.text}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  </Svg>
);

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -SIDE / 2,
    top: -SIDE / 2,
    pointerEvents: 'none',
  },
});
