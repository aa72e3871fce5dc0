import {createContext, useEffect, useMemo, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point, Size} from '../../../core/thermal/grid';
import {PEAK_REACH} from '../../../core/workspace/aiming';
import {useViewfinder} from '../context';
import {strings} from '../strings';
import {PointDrag} from './pointDrag';

/** A finger that moves less than this has tapped, however slowly. */
const TAP_SLOP = 4;
const LONGEST_TAP_MS = 10_000;

/** Whether a finger is dragging. It is the gesture's own state, so it ends with it. */
export const IsDragging = createContext(false);

/** Takes touches on the picture, and just beside it, where a peak at its edge is tapped. */
export const PointGestures: FC<{size: Size; children: ReactNode}> = ({
  size,
  children,
}) => {
  const [isDragging, setIsDragging] = useState(false);
  const viewfinder = useViewfinder();
  useEffect(() => {
    viewfinder.aiming.picture = size;
  }, [viewfinder, size]);

  const gesture = useMemo(() => {
    const {aiming} = viewfinder;
    const placeOf = ({x, y}: Point): Point => ({
      x: (x - PEAK_REACH) / aiming.picture.width,
      y: (y - PEAK_REACH) / aiming.picture.height,
    });
    // Not a variable: Babel makes each callback a worklet, with a copy of those.
    const finger: {drag?: PointDrag} = {};
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('drag')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(TAP_SLOP)
        .onBegin(touch => {
          finger.drag = new PointDrag(viewfinder, placeOf(touch));
        })
        .onStart(() => setIsDragging(true))
        .onUpdate(touch => finger.drag?.move(placeOf(touch)))
        .onEnd((_, isLifted) =>
          isLifted ? finger.drag?.lift() : finger.drag?.cancel(),
        )
        .onFinalize(() => setIsDragging(false)),
      Gesture.Tap()
        .withTestId('tap')
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .maxDuration(LONGEST_TAP_MS)
        .onEnd((touch, isLifted) => isLifted && aiming.tap(placeOf(touch))),
    );
  }, [viewfinder]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.reach}>
        <View aria-label={strings.picture} style={size}>
          <IsDragging value={isDragging}>{children}</IsDragging>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  reach: {margin: -PEAK_REACH, padding: PEAK_REACH},
});
