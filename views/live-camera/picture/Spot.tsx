import {useMemo} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Marker} from '../../../components/thermal/Marker';
import {PictureLabel} from '../../../components/thermal/PictureLabel';
import type {Point, Size} from '../../../core/thermal/grid';
import {formatReadingWithUnit} from '../../../core/thermal/readings';
import {TOUCH} from '../../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {liveChanged, selectLive} from '../../../store/live';
import {selectUnit} from '../../../store/settings';
import {strings} from '../strings';
import {useReadings} from '../useSession';
import {Pinned} from './Pinned';

const LABEL = {width: 112, above: -50, below: 24};

const SpotReadout: FC = () => {
  const readings = useReadings();
  const unit = useStoreSelector(selectUnit);
  return (
    readings && (
      <PictureLabel>
        {formatReadingWithUnit(readings, 'spot', unit)}
      </PictureLabel>
    )
  );
};

/** The measuring point. A touch on it drags it, and a touch elsewhere fetches it. */
export const Spot: FC<Size> = ({width, height}) => {
  const dispatch = useStoreDispatch();
  const {points} = useStoreSelector(selectLive);
  const at = useSharedValue(points.spot);
  const grip = useSharedValue({x: 0, y: 0});

  const drag = useMemo(() => {
    const keep = (spot: Point) => dispatch(liveChanged({points: {spot}}));
    const follow = ({x, y}: Point) => {
      'worklet';
      const spot = {
        x: clamp((x + grip.value.x) / width, 0, 1),
        y: clamp((y + grip.value.y) / height, 0, 1),
      };
      at.value = spot;
      scheduleOnRN(keep, spot);
    };
    return Gesture.Pan()
      .withTestId('spot')
      .minDistance(0)
      .onBegin(touch => {
        const gap = {
          x: at.value.x * width - touch.x,
          y: at.value.y * height - touch.y,
        };
        grip.value = Math.hypot(gap.x, gap.y) < TOUCH / 2 ? gap : {x: 0, y: 0};
        follow(touch);
      })
      .onUpdate(follow);
  }, [dispatch, at, grip, width, height]);

  // Above the finger where there is room, and never off the picture.
  const labelPlace = useAnimatedStyle(() => {
    const [x, y] = [at.value.x * width, at.value.y * height];
    return {
      transform: [
        {translateX: clamp(x - LABEL.width / 2, 0, width - LABEL.width)},
        {translateY: y + (y + LABEL.above < 0 ? LABEL.below : LABEL.above)},
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={strings.picture}
        style={StyleSheet.absoluteFill}>
        <Pinned at={at} width={width} height={height}>
          <Marker kind="spot" />
        </Pinned>
        <Animated.View style={[styles.label, labelPlace]}>
          <SpotReadout />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL.width,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
