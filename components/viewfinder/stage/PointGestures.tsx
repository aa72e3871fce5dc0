import {useMemo} from 'react';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Size} from '../../../core/thermal/grid';
import {useViewfinder} from '../context';
import {strings} from '../strings';
import {PointDrag} from './pointDrag';

export const PointGestures: FC<{size: Size; children: ReactNode}> = ({
  size,
  children,
}) => {
  const viewfinder = useViewfinder();
  const gesture = useMemo(() => {
    const drag = new PointDrag(viewfinder, size);
    return Gesture.Pan()
      .withTestId('points')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(0)
      .onBegin(touch => drag.begin(touch))
      .onUpdate(touch => drag.move(touch))
      .onFinalize(() => drag.end());
  }, [viewfinder, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-label={strings.picture} style={size}>
        {children}
      </View>
    </GestureDetector>
  );
};
