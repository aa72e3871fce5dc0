import {useMemo, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {CHROME} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {BAR_WIDTH} from '../../thermal/ScaleBar';
import {useViewfinder} from '../context';
import {GRIPS, ScaleDrag} from './scaleDrag';

/** Makes a FIX scale's bar follow the finger: its ends set the span, and its middle the level. */
export const ScaleGrips: FC<{children: ReactNode}> = ({children}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const [length, setLength] = useState(1);

  const gesture = useMemo(() => {
    const drag = new ScaleDrag(viewfinder, unit, length);
    return Gesture.Pan()
      .withTestId('scale')
      .runOnJS(true)
      .minDistance(2)
      .onBegin(({y}) => drag.begin(y))
      .onUpdate(({translationY}) => drag.move(translationY));
  }, [viewfinder, unit, length]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="scale"
        collapsable={false}
        style={styles.bar}
        onLayout={({nativeEvent}) => setLength(nativeEvent.layout.height)}>
        {children}
        <View style={styles.grips}>
          {GRIPS.map(name => (
            <View key={name} style={styles.grip} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  bar: {flex: 1},
  grips: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -3,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  grip: {
    width: BAR_WIDTH + 6,
    height: 10,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: CHROME.ground,
    backgroundColor: CHROME.text,
  },
});
