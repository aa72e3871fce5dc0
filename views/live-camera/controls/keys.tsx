import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {ChromeText} from '../../../components/ChromeText';
import {Gradient} from '../../../components/thermal/Gradient';
import {radiometryFacts} from '../../../core/model/facts';
import {isLowEmissivity} from '../../../core/thermal/emissivity';
import {PALETTES} from '../../../core/thermal/palettes';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {CHROME} from '../../../helpers/theme';
import {useTick} from '../../../helpers/useTick';
import {runNuc, switchGps} from '../../../store/cameraActions';
import {
  useServices,
  useStoreDispatch,
  useStoreSelector,
} from '../../../store/hooks';
import {selectLive, selectPalette} from '../../../store/live';
import {selectUnit} from '../../../store/settings';
import {strings} from '../strings';
import {useSession} from '../useSession';
import {Key} from './Key';

export const PaletteKey: FC<{onPress: () => void}> = ({onPress}) => {
  const palette = useStoreSelector(selectPalette);
  const {label} = PALETTES[palette];
  return (
    <Key label={`${strings.palette}: ${label}`} onPress={onPress}>
      <ChromeText>{label}</ChromeText>
      <View style={styles.swatch}>
        <Gradient palette={palette} towards="right" />
      </View>
    </Key>
  );
};

/** Keeps the two values that matter most in view. */
export const RadiometryKey: FC<{
  radiometry: Radiometry;
  onPress: () => void;
}> = ({radiometry, onPress}) => {
  const shown = radiometryFacts(radiometry, useStoreSelector(selectUnit)).slice(
    0,
    2,
  );
  const [emissivity, reflected] = shown;
  const spoken = shown.map(({label, value}) => `${label} ${value}`).join(', ');
  return (
    <Key label={`${strings.radiometry}: ${spoken}`} onPress={onPress}>
      <ChromeText
        style={isLowEmissivity(radiometry.emissivity) && styles.warning}>
        ε {emissivity.value}
      </ChromeText>
      <ChromeText caption>
        {strings.reflected} {reflected.value}
      </ChromeText>
    </Key>
  );
};

export const NucKey: FC = () => {
  const dispatch = useStoreDispatch();
  // A camera that calls its calibration bad counts as calibrating, and needs this key.
  const ready = useSession(
    ({state}) => state.phase === 'live' || state.phase === 'calibrating',
  );
  return (
    <Key
      label={strings.nucSpoken}
      disabled={!ready}
      onPress={() => dispatch(runNuc())}>
      <Icon source="camera-iris" size={20} color={CHROME.text} />
      <ChromeText caption>{strings.nuc}</ChromeText>
    </Key>
  );
};

export const GpsKey: FC = () => {
  const dispatch = useStoreDispatch();
  const {location} = useServices().host;
  const {gps} = useStoreSelector(selectLive);
  useTick();
  const found = location.getFix() ? 'fixed' : 'searching';
  const state = gps ? found : 'off';
  return (
    <Key
      role="switch"
      aria-checked={gps}
      label={strings.gps}
      onPress={() => dispatch(switchGps(!gps))}>
      <ChromeText>{strings.gps}</ChromeText>
      <ChromeText caption style={state === 'searching' && styles.warning}>
        {strings.gpsStates[state]}
      </ChromeText>
    </Key>
  );
};

const styles = StyleSheet.create({
  swatch: {width: 64, height: 6, marginTop: 4},
  warning: {color: CHROME.warning},
});
