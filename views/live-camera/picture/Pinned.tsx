import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import type {Point, Size} from '../../../core/thermal/grid';

interface PinnedProps extends Size {
  at: SharedValue<Point>;
  children: ReactNode;
}

/** Holds its children at a point of the picture, and moves them on the UI thread. */
export const Pinned: FC<PinnedProps> = ({at, width, height, children}) => {
  const place = useAnimatedStyle(() => ({
    transform: [
      {translateX: at.value.x * width},
      {translateY: at.value.y * height},
    ],
  }));
  return (
    <Animated.View style={[styles.pinned, place]}>{children}</Animated.View>
  );
};

const styles = StyleSheet.create({
  pinned: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
