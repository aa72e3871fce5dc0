/** One native call each way: base64 in JavaScript costs 170 ms per MB on Hermes. */
export interface Base64 {
  encode(bytes: Uint8Array): string;
  /** The result spans its whole buffer, as Skia needs on a phone. */
  decode(text: string): Uint8Array;
}
