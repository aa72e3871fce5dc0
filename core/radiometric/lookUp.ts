const pairsOf = ({buffer, byteOffset, length}: Uint16Array): Uint32Array =>
  new Uint32Array(buffer, byteOffset, length >> 1);

/**
 * `table[key]` for every key. Under Hermes each access to an array is dear, so
 * keys are read and results written two at a time.
 */
export const lookUp = (keys: Uint16Array, table: Uint16Array): Uint16Array => {
  const found = new Uint16Array(keys.length);
  const keyPairs = pairsOf(keys);
  const foundPairs = pairsOf(found);
  for (let i = 0, end = +keyPairs.length; i < end; i += 1) {
    const pair = keyPairs[i];
    foundPairs[i] = table[pair & 0xffff] + table[pair >>> 16] * 0x10000;
  }
  // Of an odd number, the last is in no pair.
  found[keys.length - 1] = table[keys[keys.length - 1]];
  return found;
};
