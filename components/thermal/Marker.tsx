import {memo} from 'react';
import type {FC} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {MarkerName} from '../../core/thermal/markers';
import {MARKER_RADIUS, MARKER_SHAPES} from '../../core/thermal/markers';
import {CHROME} from '../../helpers/theme';

const SIDE = 2 * MARKER_RADIUS;

const MarkerShape: FC<{kind: MarkerName; scale?: number}> = ({
  kind,
  scale = 1,
}) => {
  const {path, colour} = MARKER_SHAPES[kind];
  const side = SIDE / scale;
  const outline = {d: path, fill: 'none', strokeLinejoin: 'round'} as const;
  return (
    <Svg
      width={SIDE}
      height={SIDE}
      viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
      <Path {...outline} stroke={CHROME.ground} strokeWidth={2 + 2 / scale} />
      <Path {...outline} stroke={colour} strokeWidth={2} />
    </Svg>
  );
};

/** Marks the pixel in its middle. */
export const Marker = memo(MarkerShape);
