import {memo} from 'react';
import type {FC} from 'react';
import Svg, {Path} from 'react-native-svg';
import {MARKER_RADIUS} from '../../core/thermal/markers';
import {CHROME} from '../../helpers/theme';

const SIDE = 2 * MARKER_RADIUS;

const EdgedPath: FC<{path: string; colour: string}> = ({path, colour}) => {
  const outline = {d: path, fill: 'none', strokeLinejoin: 'round'} as const;
  return (
    <Svg
      width={SIDE}
      height={SIDE}
      viewBox={`${-MARKER_RADIUS} ${-MARKER_RADIUS} ${SIDE} ${SIDE}`}>
      <Path {...outline} stroke={CHROME.ground} strokeWidth={4} />
      <Path {...outline} stroke={colour} strokeWidth={2} />
    </Svg>
  );
};

/** Marks the pixel in its middle. */
export const Marker = memo(EdgedPath);
