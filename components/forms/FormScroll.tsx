import {useEffect} from 'react';
import type {FC} from 'react';
import type {ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardController,
} from 'react-native-keyboard-controller';
import {useInFront} from '../../helpers/navigation';

/** Room above the keyboard for a field's underline and its error. */
const ERROR_ROOM = 64;

/** On iOS only one KeyboardProvider at a time hears the focused field, so that of a covered screen is switched off. */
const ListenWhileInFront: FC = () => {
  const {setEnabled} = useKeyboardController();
  const inFront = useInFront();
  useEffect(() => setEnabled(inFront), [setEnabled, inFront]);
  return null;
};

/** Scrolls so that the keyboard never covers the field being typed in. */
export const FormScroll: FC<ScrollViewProps> = props => (
  <KeyboardProvider preload={false}>
    <ListenWhileInFront />
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={ERROR_ROOM}
      keyboardShouldPersistTaps="handled"
    />
  </KeyboardProvider>
);
