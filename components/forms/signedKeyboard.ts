import type {KeyboardTypeOptions} from 'react-native';

/**
 * No number pad of iOS has a minus, in an app or in a browser. This is its full
 * keyboard, opened at the digits. A browser shows its own full keyboard.
 */
export const SIGNED_KEYBOARD: KeyboardTypeOptions = 'numbers-and-punctuation';
