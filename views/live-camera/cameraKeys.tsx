import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ChromeText} from '../../components/ChromeText';
import {IconKey, Key} from '../../components/viewfinder/keys/Key';
import {CHROME} from '../../helpers/theme';
import {useClock} from '../../helpers/useClock';
import {runNuc, switchGps} from '../../store/cameraActions';
import {
  useServices,
  useStoreDispatch,
  useStoreSelector,
} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {strings} from './strings';
import {useSession} from './useSession';

export const NucKey: FC = () => {
  const dispatch = useStoreDispatch();
  // A camera that calls its calibration bad counts as calibrating, and needs this key.
  const ready = useSession(
    ({state}) => state.phase === 'live' || state.phase === 'calibrating',
  );
  return (
    <IconKey
      icon="camera-iris"
      caption={strings.nuc}
      label={strings.nucSpoken}
      disabled={!ready}
      onPress={() => dispatch(runNuc())}
    />
  );
};

export const GpsKey: FC = () => {
  const dispatch = useStoreDispatch();
  const {location} = useServices().host;
  const {gps} = useStoreSelector(selectLive);
  const found = useClock(() => (location.getFix() ? 'fixed' : 'searching'));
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
  warning: {color: CHROME.warning},
});
