import {useMemo} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scaleQuantities} from '../../../core/thermal/fixedScale';
import type {TemperatureRange} from '../../../core/thermal/range';
import {endsOf} from '../../../core/thermal/stops';
import {formatDegrees, unitSign} from '../../../core/thermal/units';
import {SHAKE} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {ChromeText} from '../../ChromeText';
import {ScaleBar, ScaleColumn} from '../../thermal/ScaleBar';
import {useChoice, useShownMode, useViewed, useViewfinder} from '../context';
import {Key} from '../keys/Key';
import {strings} from '../strings';
import {ScaleDrag} from './scaleDrag';
import {ScaleGrips} from './ScaleGrips';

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
    <View style={styles.key}>
      <Key label={strings.editEnd(label, value)} onPress={onEdit}>
        <ChromeText>{figure}</ChromeText>
      </Key>
    </View>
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
  <View style={[styles.scale, styles.untouchable]}>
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
  const [drag, gesture] = useMemo(() => {
    const created = new ScaleDrag(viewfinder, unit);
    const pan = Gesture.Pan()
      .withTestId('scale')
      .runOnJS(true)
      .minDistance(SHAKE)
      .onBegin(({y}) => created.begin(y))
      .onUpdate(({y}) => created.move(y));
    return [created, pan];
  }, [viewfinder, unit]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.scale}>
        <ScaleEnd end="highC" onEdit={onEdit} />
        <View
          testID="scale"
          style={styles.scale}
          onLayout={({nativeEvent}) => (drag.bar = nativeEvent.layout)}>
          <ViewedBar />
          <ScaleGrips />
        </View>
        <ScaleEnd end="lowC" onEdit={onEdit} />
      </View>
    </GestureDetector>
  );
};

/** The scale, in a column of its own beside the picture. */
export const ScaleControl: FC<ScaleProps> = ({onEdit}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const isFixed = useViewed(({choices}) => choices.scale.mode === 'fix');
  // A photo's colours are no temperatures.
  const isShown = useShownMode() !== 'visual';
  return (
    <ScaleColumn>
      {isShown && (
        <>
          {isFixed ? <FixedScale onEdit={onEdit} /> : <AutoScale />}
          <View style={styles.key}>
            <Key label={strings.fit} onPress={() => viewfinder.fit(unit)}>
              <ChromeText>{strings.fit}</ChromeText>
            </Key>
          </View>
        </>
      )}
    </ScaleColumn>
  );
};

const styles = StyleSheet.create({
  scale: {flex: 1, gap: 4},
  untouchable: {pointerEvents: 'none'},
  key: {flexDirection: 'row'},
});
