const POLYNOMIAL = 0xedb88320;

/** `tables[n][value]` is the CRC of `value` followed by n more zero values. */
const followedByZeros = (first: Int32Array, bits: number): Int32Array[] => {
  const mask = first.length - 1;
  const tables = [first];
  for (let n = 1; n < 4; n++) {
    const previous = tables[n - 1];
    const table = new Int32Array(first.length);
    for (let value = 0; value <= mask; value++) {
      const crc = previous[value];
      table[value] = first[crc & mask] ^ (crc >>> bits);
    }
    tables.push(table);
  }
  return tables;
};

const BYTE_TABLE = new Int32Array(0x100).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  }
  return crc;
});

const addBytes = (start: number, bytes: Uint8Array): number => {
  let crc = start;
  for (let i = 0; i < bytes.length; i++) {
    crc = BYTE_TABLE[(crc ^ bytes[i]) & 0xff] ^ (crc >>> 8);
  }
  return crc;
};

/** 1 MB in all, so made on first use and not at start-up. */
let pairTables: Int32Array[] | undefined;

const makePairTables = (): Int32Array[] => {
  const [high, low] = followedByZeros(BYTE_TABLE, 8);
  const table = new Int32Array(0x10000);
  for (let pair = 0; pair < 0x10000; pair++) {
    table[pair] = low[pair & 0xff] ^ high[pair >>> 8];
  }
  return followedByZeros(table, 16);
};

/**
 * Hermes interprets, so time goes by the number of look-ups and not by cache
 * misses: tables of 16 bits need half as many as the usual ones of 8. Words
 * are read little-endian, as on every phone and desktop.
 */
const addWords = (start: number, words: Int32Array): number => {
  pairTables ??= makePairTables();
  const [t0, t1, t2, t3] = pairTables;
  const count = words.length;
  let crc = start;
  for (let i = 0; i < count; i += 2) {
    const a = crc ^ words[i];
    const b = words[i + 1];
    crc = t3[a & 0xffff] ^ t2[a >>> 16] ^ t1[b & 0xffff] ^ t0[b >>> 16];
  }
  return crc;
};

/** The CRC-32 of ZIP and PNG, unsigned. `seed` is that of the bytes before. */
export const crc32 = (bytes: Uint8Array, seed = 0): number => {
  const head = -bytes.byteOffset & 3;
  const wordCount = ((bytes.length - head) >> 3) * 2;
  if (wordCount <= 0) {
    return ~addBytes(~seed, bytes) >>> 0;
  }
  let crc = addBytes(~seed, bytes.subarray(0, head));
  crc = addWords(
    crc,
    new Int32Array(bytes.buffer, bytes.byteOffset + head, wordCount),
  );
  return ~addBytes(crc, bytes.subarray(head + wordCount * 4)) >>> 0;
};
