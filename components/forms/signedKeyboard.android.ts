import type {KeyboardTypeOptions} from 'react-native';

/** The only type for which React Native asks Android for a pad with a sign. */
export const SIGNED_KEYBOARD: KeyboardTypeOptions = 'numeric';
