import once from 'lodash-es/once';
import type {Host} from '../core/host';
import {createLocationSource} from '../core/model/location';
import {MemoryFiles} from '../core/storage/testing/memoryFiles';
import {base64} from '../hosts/node/base64';
import {loadSkia} from '../hosts/node/skia';
import {openSqlite} from '../hosts/node/sqlite';
import {buildViewer} from '../viewer/build';

const builtViewer = once(buildViewer);

/**
 * A host that keeps everything in memory, with real SQLite, Skia and viewer.
 * Its database outlasts `close`, so opening it again is a restart of the app.
 */
export const createTestHost = async (
  overrides: Partial<Host> = {},
): Promise<Host> => {
  const {execute} = await openSqlite(':memory:');
  return {
    files: new MemoryFiles(),
    openDatabase: async () => ({execute, close: async () => {}}),
    skia: overrides.skia ?? (await loadSkia()),
    readDatabase: async () => ({}),
    pause: async () => {},
    base64,
    viewerTemplate: overrides.viewerTemplate ?? builtViewer(),
    location: createLocationSource({
      requestPermission: async () => true,
      watch: () => () => {},
    }),
    createCamera: null,
    share: async () => {},
    keepAwake: () => () => {},
    ...overrides,
  };
};
