import type {Base64} from '../../core/base64';
import {wholeBytes} from './files';

export const base64: Base64 = {
  encode: ({buffer, byteOffset, length}) =>
    Buffer.from(buffer, byteOffset, length).toString('base64'),
  decode: text => wholeBytes(Buffer.from(text, 'base64')),
};
