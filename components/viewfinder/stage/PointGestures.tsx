import minBy from 'lodash-es/minBy';
import {useMemo} from 'react';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point, Size} from '../../../core/thermal/grid';
import type {PointName} from '../../../core/thermal/points';
import type {Viewfinder} from '../../../core/workspace/viewfinder';
import {TOUCH} from '../../../helpers/theme';
import {useViewfinder} from '../context';
import {strings} from '../strings';

/** A finger that moves less than this has tapped. */
const TAP_SLOP = 4;

interface Grip {
  name: PointName;
  start: Point;
  /** From the finger to the point, so that a point that is picked up does not jump. */
  offset: Point;
  hasMoved: boolean;
}

const gripAt = (
  touch: Point,
  {choices, activePoint}: Viewfinder,
  size: Size,
): Grip => {
  const near = Object.entries(choices.points)
    .map(([name, {x, y}]) => ({
      name: name as PointName,
      offset: {x: x * size.width - touch.x, y: y * size.height - touch.y},
    }))
    .map(point => ({
      ...point,
      distance: Math.hypot(point.offset.x, point.offset.y),
    }))
    .filter(({distance}) => distance < TOUCH / 2);
  const {name, offset} = minBy(near, 'distance') ?? {
    name: activePoint,
    offset: {x: 0, y: 0},
  };
  return {name, offset, start: touch, hasMoved: false};
};

/**
 * A drag that starts on a point carries it. A tap puts the point under the
 * finger, or else the one that was last moved, exactly there.
 */
export const PointGestures: FC<{size: Size; children: ReactNode}> = ({
  size,
  children,
}) => {
  const viewfinder = useViewfinder();
  const gesture = useMemo(() => {
    let grip: Grip | undefined;
    const follow = ({x, y}: Point, isDown: boolean) => {
      if (grip) {
        const {name, start, offset} = grip;
        grip.hasMoved ||= Math.hypot(x - start.x, y - start.y) > TAP_SLOP;
        const to = grip.hasMoved ? {x: x + offset.x, y: y + offset.y} : start;
        if (grip.hasMoved || !isDown) {
          viewfinder.movePoint(
            name,
            {x: to.x / size.width, y: to.y / size.height},
            isDown,
          );
        }
      }
    };
    return Gesture.Pan()
      .withTestId('points')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(0)
      .onBegin(({x, y}) => (grip = gripAt({x, y}, viewfinder, size)))
      .onUpdate(touch => follow(touch, true))
      .onFinalize(touch => {
        follow(touch, false);
        grip = undefined;
      });
  }, [viewfinder, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-label={strings.picture} style={size}>
        {children}
      </View>
    </GestureDetector>
  );
};
