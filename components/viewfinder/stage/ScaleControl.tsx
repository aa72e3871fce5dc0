import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {scaleQuantities} from '../../../core/thermal/fixedScale';
import type {TemperatureRange} from '../../../core/thermal/range';
import type {ScaleStops} from '../../../core/thermal/stops';
import {endsOf} from '../../../core/thermal/stops';
import {formatDegrees, unitSign} from '../../../core/thermal/units';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {ChromeText} from '../../ChromeText';
import {ScaleBar, ScaleColumn} from '../../thermal/ScaleBar';
import {useChoice, useShownMode, useViewed, useViewfinder} from '../context';
import {Key} from '../keys/Key';
import {strings} from '../strings';
import {ScaleGrips} from './ScaleGrips';

interface ScaleProps {
  onEdit: () => void;
}

const useStops = (): ScaleStops | undefined =>
  useViewed(({analysis}) => analysis?.style.stopsC);

/** One end's figure. In FIX it is a button. */
const ScaleEnd: FC<
  ScaleProps & {end: keyof TemperatureRange; isFixed: boolean}
> = ({end, isFixed, onEdit}) => {
  const {range} = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const figure = useViewed(({analysis}) =>
    analysis ? formatDegrees(endsOf(analysis.style.stopsC)[end], unit) : '',
  );
  const {label} = scaleQuantities(range)[end];
  const value = `${figure} ${unitSign(unit)}`;
  return isFixed ? (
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
  const stopsC = useStops();
  const palette = useChoice('palette');
  const unit = useStoreSelector(selectUnit);
  return stopsC && <ScaleBar palette={palette} stopsC={stopsC} unit={unit} />;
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
          <ScaleEnd end="highC" isFixed={isFixed} onEdit={onEdit} />
          {isFixed ? (
            <ScaleGrips>
              <ViewedBar />
            </ScaleGrips>
          ) : (
            <ViewedBar />
          )}
          <ScaleEnd end="lowC" isFixed={isFixed} onEdit={onEdit} />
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

const styles = StyleSheet.create({key: {flexDirection: 'row'}});
