import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {Message} from '../../components/Message';
import {Row} from '../../components/Row';
import {useServices} from '../../store/hooks';
import {strings} from './strings';
import {useSession} from './useSession';

/** The handhelds in range, by name. `children` is the way out. */
export const HandheldPicker: FC<{children: ReactNode}> = ({children}) => {
  const {session} = useServices();
  const names = useSession(({state}) => state.camera.handheldsToPick);
  return (
    <Message
      icon="access-point"
      title={strings.pickHandheld}
      detail={strings.pickHandheldHint}>
      <View style={styles.list}>
        {names.map(name => (
          <Row
            key={name}
            title={name}
            leading={<Icon source="camera-wireless-outline" size={24} />}
            onPress={() => session.connect('handheld', name)}
          />
        ))}
      </View>
      {children}
    </Message>
  );
};

const styles = StyleSheet.create({list: {width: 320, maxWidth: '100%'}});
