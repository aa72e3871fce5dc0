import clamp from 'lodash-es/clamp';
import {useMemo, useRef} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {TouchableRipple} from 'react-native-paper';
import type {ScaleGrip} from '../../../core/thermal/fixedScale';
import {
  dragScale,
  fixAt,
  scaleQuantities,
} from '../../../core/thermal/fixedScale';
import type {TemperatureRange} from '../../../core/thermal/range';
import {endsOf} from '../../../core/thermal/stops';
import {formatDegrees, unitSign} from '../../../core/thermal/units';
import {CHROME, RADIUS, SHAKE, TOUCH} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {ChromeText} from '../../ChromeText';
import {BAR_WIDTH, ScaleBar, ScaleColumn} from '../../thermal/ScaleBar';
import {useChoice, useShownMode, useViewed, useViewfinder} from '../context';
import {strings} from '../strings';

/** From the top of the bar, a third each. */
const GRIPS: ScaleGrip[] = ['highC', 'level', 'lowC'];

interface ScaleProps {
  onEdit: () => void;
}

/** One end's figure. With `onEdit` it is a button. */
const ScaleEnd: FC<Partial<ScaleProps> & {end: keyof TemperatureRange}> = ({
  end,
  onEdit,
}) => {
  const {range} = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const figure = useViewed(({analysis}) =>
    analysis ? formatDegrees(endsOf(analysis.style.stopsC)[end], unit) : '',
  );
  const {label} = scaleQuantities(range)[end];
  const value = `${figure} ${unitSign(unit)}`;
  return onEdit ? (
    <TouchableRipple
      role="button"
      aria-label={strings.editEnd(label, value)}
      rippleColor={CHROME.pressed}
      onPress={onEdit}
      style={styles[end]}>
      <ChromeText style={styles.editable}>{figure}</ChromeText>
    </TouchableRipple>
  ) : (
    <ChromeText aria-label={`${label} ${value}`}>{figure}</ChromeText>
  );
};

const ViewedBar: FC = () => {
  const stopsC = useViewed(({analysis}) => analysis?.style.stopsC);
  const palette = useChoice('palette');
  const unit = useStoreSelector(selectUnit);
  return stopsC && <ScaleBar palette={palette} stopsC={stopsC} unit={unit} />;
};

const AutoScale: FC = () => (
  <View style={styles.scale}>
    <ScaleEnd end="highC" />
    <ViewedBar />
    <ScaleEnd end="lowC" />
  </View>
);

/**
 * Follows the finger: its ends set the span, and its middle the level. The drag
 * takes in the buttons, as a finger on an end's grip covers that button too.
 */
const FixedScale: FC<ScaleProps> = ({onEdit}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const bar = useRef({y: 0, height: 1});
  const start = useRef({y: 0, scale: viewfinder.choices.scale});
  const gesture = useMemo(() => {
    const {range} = viewfinder;
    return Gesture.Pan()
      .withTestId('scale')
      .runOnJS(true)
      .minDistance(SHAKE)
      .onBegin(({y}) => (start.current = {y, scale: viewfinder.choices.scale}))
      .onUpdate(({y}) => {
        const {y: top, height} = bar.current;
        const {y: from, scale} = start.current;
        const third = Math.floor(((from - top) / height) * GRIPS.length);
        const grip = GRIPS[clamp(third, 0, GRIPS.length - 1)];
        if (scale.mode === 'fix') {
          const wanted = dragScale(scale, grip, (from - y) / height, range);
          viewfinder.choose({scale: fixAt(wanted, range, unit)});
        }
      });
  }, [viewfinder, unit]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.scale}>
        <ScaleEnd end="highC" onEdit={onEdit} />
        <View
          testID="scale"
          style={styles.bar}
          onLayout={({nativeEvent}) => (bar.current = nativeEvent.layout)}>
          <ViewedBar />
          <View style={styles.grips}>
            {GRIPS.map(name => (
              <View key={name} style={styles.grip} />
            ))}
          </View>
        </View>
        <ScaleEnd end="lowC" onEdit={onEdit} />
      </View>
    </GestureDetector>
  );
};

/** The scale, in a column of its own beside the picture. */
export const ScaleControl: FC<ScaleProps> = ({onEdit}) => {
  const isFixed = useViewed(({choices}) => choices.scale.mode === 'fix');
  // A photo's colours are no temperatures.
  const isShown = useShownMode() !== 'visual';
  return (
    <ScaleColumn>
      {isShown && (isFixed ? <FixedScale onEdit={onEdit} /> : <AutoScale />)}
    </ScaleColumn>
  );
};

const styles = StyleSheet.create({
  scale: {flex: 1, gap: 4},
  bar: {flex: 1, pointerEvents: 'none'},
  grips: {position: 'absolute', inset: 0, justifyContent: 'space-between'},
  grip: {
    width: BAR_WIDTH + 6,
    height: 10,
    marginLeft: -3,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: CHROME.ground,
    backgroundColor: CHROME.text,
  },
  // Half of each end's button lies on the bar, which needs the height on a small phone.
  highC: {height: TOUCH, marginBottom: -TOUCH / 2},
  lowC: {height: TOUCH, marginTop: -TOUCH / 2, justifyContent: 'flex-end'},
  editable: {
    paddingVertical: 2,
    textAlign: 'center',
    borderRadius: RADIUS,
    backgroundColor: CHROME.raised,
  },
});
