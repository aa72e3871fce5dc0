import {useEffect} from 'react';
import type {FC, ReactNode} from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardController,
} from 'react-native-keyboard-controller';
import {useInFront} from '../../helpers/navigation';

/** Room above the keyboard for a field's underline and its error. */
const ERROR_ROOM = 64;

/** On iOS only one provider hears the field being typed in, so a covered form's stands down. */
const ListenWhileInFront: FC = () => {
  const {setEnabled} = useKeyboardController();
  const inFront = useInFront();
  useEffect(() => setEnabled(inFront), [setEnabled, inFront]);
  return null;
};

/** Scrolls so that the keyboard never covers the field being typed in. */
export const FormScroll: FC<{children: ReactNode}> = ({children}) => (
  <KeyboardProvider preload={false}>
    <ListenWhileInFront />
    <KeyboardAwareScrollView
      bottomOffset={ERROR_ROOM}
      keyboardShouldPersistTaps="handled">
      {children}
    </KeyboardAwareScrollView>
  </KeyboardProvider>
);
