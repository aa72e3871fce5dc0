import isEqual from 'lodash-es/isEqual';
import {useMemo, useRef, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point, Size} from '../../../core/thermal/grid';
import {OVERHANG} from '../../../core/thermal/markers';
import type {Aim, Points} from '../../../core/thermal/points';
import type {Stroke} from '../../../core/workspace/aiming/drag';
import {drag, drop} from '../../../core/workspace/aiming/drag';
import type {Scene} from '../../../core/workspace/aiming/scene';
import {tap} from '../../../core/workspace/aiming/tap';
import {SHAKE} from '../../../helpers/theme';
import {useStoreDispatch} from '../../../store/hooks';
import {announce} from '../../../store/notice';
import {useViewfinder} from '../context';
import {strings} from '../strings';
import {MarkedPicture} from './MarkedPicture';

const LONGEST_TAP_MS = 10_000;

/** Takes touches on the picture, and just beside it, where a marker overhangs its edge. */
export const PointGestures: FC<{size: Size}> = ({size}) => {
  const [isDragging, setIsDragging] = useState(false);
  const viewfinder = useViewfinder();
  const dispatch = useStoreDispatch();
  const start = useRef<Omit<Stroke, 'to'>>(null);
  const dragged = useRef<Points>(null);
  // The library would take a pinch for a tap between the fingers.
  const fingers = useRef(1);

  const gesture = useMemo(() => {
    const placeOf = ({x, y}: Point): Point => ({
      x: (x - OVERHANG) / size.width,
      y: (y - OVERHANG) / size.height,
    });
    const follow = (rule: (scene: Scene) => Aim | null) => {
      const scene = viewfinder.sceneAt(size);
      const aim = scene && rule(scene);
      if (aim) {
        viewfinder.choose(aim);
      } else if (scene) {
        dispatch(announce(strings.partTaken));
      }
    };
    // A save or a key that changes the points ends a drag, which would undo it.
    const carry = (rule: typeof drag, touch: Point) => {
      if (isEqual(viewfinder.choices.points, dragged.current)) {
        follow(scene => rule(scene, {...start.current!, to: placeOf(touch)}));
        dragged.current = viewfinder.choices.points;
      }
    };
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('drag')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(SHAKE)
        .onTouchesDown(
          ({numberOfTouches}) => (fingers.current = numberOfTouches),
        )
        .onBegin(touch => {
          const {points, selected, lastReference} = viewfinder.choices;
          dragged.current = points;
          start.current = {
            aim: {points, selected, lastReference},
            from: placeOf(touch),
          };
        })
        .onStart(() => setIsDragging(true))
        .onUpdate(touch => carry(drag, touch))
        // A drag that the system takes over, as for its back swipe, moves nothing.
        .onEnd((touch, isLifted) =>
          carry(isLifted ? drop : () => start.current!.aim, touch),
        )
        .onFinalize(() => setIsDragging(false)),
      Gesture.Tap()
        .withTestId('tap')
        .runOnJS(true)
        .maxDistance(SHAKE)
        .maxDuration(LONGEST_TAP_MS)
        .onEnd(
          (touch, isLifted) =>
            isLifted &&
            fingers.current < 2 &&
            follow(scene => tap(viewfinder.choices, scene, placeOf(touch))),
        ),
    );
  }, [viewfinder, size, dispatch]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.reach}>
        <View aria-label={strings.picture} style={size}>
          <MarkedPicture size={size} isDragging={isDragging} />
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  reach: {margin: -OVERHANG, padding: OVERHANG},
});
