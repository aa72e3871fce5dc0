import type {FC, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/**
 * The navigation library shrinks the screen to make room for the keyboard, and
 * Android's scroll view then keeps the field being typed in within sight.
 */
export const FormScroll: FC<{children: ReactNode}> = ({children}) => (
  <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
);
