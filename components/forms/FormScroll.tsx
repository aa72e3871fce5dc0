import type {FC, ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** Room above the keyboard for a field's underline and its error. */
const ERROR_ROOM = 64;

/** Scrolls so that the keyboard never covers the field being typed in. */
export const FormScroll: FC<{children: ReactNode}> = ({children}) => (
  <KeyboardAwareScrollView
    bottomOffset={ERROR_ROOM}
    keyboardShouldPersistTaps="handled">
    {children}
  </KeyboardAwareScrollView>
);
