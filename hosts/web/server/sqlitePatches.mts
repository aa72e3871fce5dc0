import path from 'node:path';

export interface Patch {
  /** The end of the module's path. */
  file: string;
  find: string | RegExp;
  replacement: string;
}

const POOL_SLOT = path.resolve(import.meta.dirname, '../adapters/poolSlot.ts');

const EDITS: Omit<Patch, 'file'>[] = [
  {
    find: /^/,
    replacement: `import {blankJournal, refuseUnlessBlank} from ${JSON.stringify(POOL_SLOT)};\n`,
  },

  // When sqlite-wasm cannot open its files, it deletes them all.
  {find: 'await thePool.removeVfs().catch(() => {});', replacement: ''},
  // It erases a file whose header has odd flags, a wrong digest or no name.
  {
    find: /warn\(\s*`Removing file with unexpected flags/,
    replacement: 'refuseUnlessBlank(sah); $&',
  },
  {
    find: "warn('Disassociating file with bad digest.');",
    replacement: 'refuseUnlessBlank(sah); $&',
  },
  {find: 'if (0 === pathBytes) {', replacement: '$& refuseUnlessBlank(sah);'},
  // A deletion that is cut short must then not leave content with no name.
  {
    find: 'this.#mapFilenameToSAH.delete(path);',
    replacement: 'sah.truncate(HEADER_OFFSET_DATA); sah.flush(); $&',
  },

  // It claims that another connection is writing, so the journal of a write
  // that was cut short is never rolled back. There is only one connection.
  {
    find: /(pool\.log\('xCheckReservedLock'\);[^}]*poke32\(pOut, )1/,
    replacement: '$1 0',
  },

  // It calls a spent quota an I/O error. In a private window, that is a short write.
  {
    find: /toss\('Unknown write\(\) failure\.'\);\s*} catch \(e\) {/,
    replacement: `capi.SQLITE_FULL; } catch (e) {
      if (e.name === 'QuotaExceededError') return capi.SQLITE_FULL;`,
  },
  // It starts by making a file to try the browser, which a spent quota refuses.
  {find: '= apiVersionCheck()', replacement: '= Promise.resolve()'},
  // It gives the journal's room back after each commit.
  {
    find: 'file.sah.truncate(HEADER_OFFSET_DATA + Number(sz64));',
    replacement: `if (file.flags & capi.SQLITE_OPEN_MAIN_JOURNAL && Number(sz64) === 0) blankJournal(file.sah);
      else $&`,
  },

  // It reads text only up to a NUL, and drops a byte order mark at its start.
  {
    find: 'return capi.sqlite3_column_text(this.pointer, ndx);',
    replacement: `return new TextDecoder('utf-8', {ignoreBOM: true}).decode(
      this.get(ndx, capi.SQLITE_BLOB),
    );`,
  },
];

/** What sqlite-wasm needs to behave as SQLite does on the other hosts. */
export const SQLITE_PATCHES: Patch[] = EDITS.map(edit => ({
  file: 'jswasm/sqlite3-bundler-friendly.mjs',
  ...edit,
}));
