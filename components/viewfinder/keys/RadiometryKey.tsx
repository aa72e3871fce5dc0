import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {radiometryFacts} from '../../../core/model/facts';
import {isLowEmissivity} from '../../../core/thermal/emissivity';
import {formatNumber, toUnit} from '../../../core/thermal/units';
import {CHROME} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {ChromeText} from '../../ChromeText';
import {useChoice} from '../context';
import {strings} from '../strings';
import {Key} from './Key';

/** Keeps the two values that matter most in view. */
export const RadiometryKey: FC<{onPress: () => void}> = ({onPress}) => {
  const radiometry = useChoice('radiometry');
  const unit = useStoreSelector(selectUnit);
  const [emissivity, reflected] = radiometryFacts(radiometry, unit);
  const spoken = [emissivity, reflected]
    .map(({label, value}) => `${label} ${value}`)
    .join(', ');
  return (
    <Key label={`${strings.radiometry}: ${spoken}`} onPress={onPress}>
      <ChromeText
        style={isLowEmissivity(radiometry.emissivity) && styles.warning}>
        ε {emissivity.value}
      </ChromeText>
      <ChromeText caption adjustsFontSizeToFit>
        {strings.reflected}{' '}
        {formatNumber(toUnit(radiometry.reflectedC, unit), 0)}°
      </ChromeText>
    </Key>
  );
};

const styles = StyleSheet.create({warning: {color: CHROME.warning}});
