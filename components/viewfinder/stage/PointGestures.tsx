import {useMemo} from 'react';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Size} from '../../../core/thermal/grid';
import {useViewfinder} from '../context';
import {strings} from '../strings';
import {PointDrag} from './pointDrag';

/** A finger that moves less than this has tapped, however slowly. */
const TAP_SLOP = 4;
const LONGEST_TAP_MS = 10_000;

export const PointGestures: FC<{size: Size; children: ReactNode}> = ({
  size,
  children,
}) => {
  const viewfinder = useViewfinder();
  const gesture = useMemo(() => {
    const drag = new PointDrag(viewfinder, size);
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('drag')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(TAP_SLOP)
        .onBegin(touch => drag.begin(touch))
        .onUpdate(touch => drag.move(touch))
        .onEnd((_, isLifted) => drag.end(isLifted)),
      Gesture.Tap()
        .withTestId('tap')
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .maxDuration(LONGEST_TAP_MS)
        .onEnd((touch, isLifted) => isLifted && drag.tap(touch)),
    );
  }, [viewfinder, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-label={strings.picture} style={size}>
        {children}
      </View>
    </GestureDetector>
  );
};
