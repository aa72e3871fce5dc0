import type {FC} from 'react';
import {ScrollView} from 'react-native';
import type {ScrollViewProps} from 'react-native';

/**
 * The navigation library shrinks the screen to make room for the keyboard, and
 * Android's scroll view then keeps the field being typed in within sight.
 */
export const FormScroll: FC<ScrollViewProps> = props => (
  <ScrollView {...props} keyboardShouldPersistTaps="handled" />
);
