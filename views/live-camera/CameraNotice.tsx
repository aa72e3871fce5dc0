import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Action} from '../../components/Action';
import {ChromeText} from '../../components/ChromeText';
import {Message} from '../../components/Message';
import {CHROME, THEMES} from '../../helpers/theme';
import {switchToSimulatedCamera} from '../../store/cameraActions';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {HandheldPicker} from './HandheldPicker';
import {strings} from './strings';
import {useSession} from './useSession';

const StateMessage: FC = () => {
  const dispatch = useStoreDispatch();
  const {host, session} = useServices();
  const {phase, link, camera, failure, unplugged} = useSession(
    ({state}) => state,
  );
  const backToUsb = (label: string) =>
    link === 'handheld' && (
      <Action label={label} onPress={() => session.connect('usb')} />
    );
  const findHandheld = host.createCamera && link === 'usb' && (
    <Action
      label={strings.findHandheld}
      onPress={() => session.connect('handheld')}
    />
  );

  if (failure) {
    return (
      <Message
        icon="alert-circle-outline"
        title={strings.failures[failure.code]}
        detail={failure.message}>
        <Action
          kind="contained"
          label={strings.retry}
          onPress={() => session.connect()}
        />
        {backToUsb(strings.useUsb)}
        {failure.code !== 'bad_file' && findHandheld}
      </Message>
    );
  }
  if (phase === 'paused') {
    return <Message icon="pause" title={strings.paused} />;
  }
  if (phase === 'absent' || phase === 'closed') {
    return (
      <Message
        icon="usb-c-port"
        title={strings.connectTitle}
        detail={host.createCamera ? strings.models : strings.noSupport}>
        <ChromeText style={styles.state}>
          {unplugged ? strings.unplugged : strings.disconnected}
        </ChromeText>
        {findHandheld || (
          <Action
            kind="contained"
            label={strings.useSimulated}
            onPress={() => dispatch(switchToSimulatedCamera())}
          />
        )}
      </Message>
    );
  }
  if (phase === 'picking') {
    return <HandheldPicker>{backToUsb(strings.cancel)}</HandheldPicker>;
  }
  const connected = phase === 'calibrating' || phase === 'settling';
  const progress = camera.handheld
    ? strings.joining(camera.handheld)
    : strings.seeking;
  return (
    <Message
      icon={<ActivityIndicator size="large" color={CHROME.text} />}
      title={connected ? strings[phase] : strings.connecting}
      detail={link === 'handheld' && !connected ? progress : undefined}>
      {backToUsb(strings.cancel)}
    </Message>
  );
};

/** Stands in for the picture while there is none: the camera's state, and what to do. */
export const CameraNotice: FC = () => (
  <ThemeProvider theme={THEMES.dark}>
    <StateMessage />
  </ThemeProvider>
);

const styles = StyleSheet.create({state: {textAlign: 'center'}});
