import {useCallback, useEffect, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {Dialog, Portal, Text} from 'react-native-paper';
import {useShieldedLayer} from '../helpers/tapShield';
import {useRoles} from '../helpers/theme';
import {Action} from './Action';
import {strings} from './strings';

interface Question {
  title: string;
  message: string;
  confirmLabel?: string;
  cancelLabel?: string;
}

interface Answers {
  onConfirm: () => void;
  onCancel: () => void;
}

const Confirm: FC<Question & Answers> = ({
  title,
  message,
  confirmLabel = strings.delete,
  cancelLabel = strings.cancel,
  onConfirm,
  onCancel,
}) => {
  const {error} = useRoles();
  const maxHeight = useWindowDimensions().height * 0.8;
  useShieldedLayer();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={{maxHeight}}>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.text}>
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          <Text variant="bodyMedium">{message}</Text>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Action kind="text" label={cancelLabel} onPress={onCancel} />
          <Action
            kind="text"
            label={confirmLabel}
            textColor={error}
            onPress={onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

/** Runs the action only if the user confirms. */
export type Ask = (action: () => unknown, question?: Question) => void;

/** Asks before something is lost: unsaved changes, unless given another question. The caller renders the dialog. */
export const useConfirm = (): [Ask, ReactNode] => {
  const [dialog, setDialog] = useState<ReactNode>();
  const ask = useCallback<Ask>((action, question = strings.discard) => {
    const close = () => setDialog(null);
    const confirm = () => {
      close();
      action();
    };
    setDialog(<Confirm {...question} onConfirm={confirm} onCancel={close} />);
  }, []);
  return [ask, dialog];
};

const styles = StyleSheet.create({
  scroll: {flexGrow: 0},
  text: {paddingHorizontal: 24, paddingBottom: 16, gap: 12},
  actions: {
    flexWrap: 'wrap',
    flexGrow: 0,
    paddingBottom: 12,
    paddingHorizontal: 16,
  },
});
