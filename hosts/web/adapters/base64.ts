import {strFromU8, strToU8} from 'fflate';
import type {Base64} from '../../../core/base64';

// `btoa` and `atob` speak Latin-1, one character a byte.
const LATIN_1 = true;

export const base64: Base64 = {
  encode: bytes => btoa(strFromU8(bytes, LATIN_1)),
  decode: text => strToU8(atob(text), LATIN_1),
};
