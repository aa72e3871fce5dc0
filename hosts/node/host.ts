import path from 'node:path';
import type {Host} from '../../core/host';
import {DATABASE_FILE, readDatabaseFiles} from '../../core/storage/folders';
import type {WorkspaceHost} from '../../core/workspace/workspace';
import {buildViewer} from '../../viewer/build';
import {base64} from './base64';
import {deliver} from './deliver';
import {makeFolder, writing} from './disk';
import {createFiles} from './files';
import {loadSkia} from './skia';
import {openSqlite} from './sqlite';

export type NodeHost = WorkspaceHost & Pick<Host, 'share'>;

interface NodeHostOptions {
  /** Holds the database and the stored files. */
  dataDir: string;
  /** Where shared files are put. The working folder otherwise. */
  outDir?: string;
  /** Told the path at which a shared file was put. */
  onShared?: (file: string) => void;
}

export const createNodeHost = async ({
  dataDir,
  outDir = '.',
  onShared,
}: NodeHostOptions): Promise<NodeHost> => ({
  files: createFiles(dataDir),
  openDatabase: async () => {
    await writing(() => makeFolder(dataDir));
    return openSqlite(path.join(dataDir, DATABASE_FILE));
  },
  readDatabase: () => readDatabaseFiles(createFiles(dataDir)),
  skia: await loadSkia(),
  pause: async () => {},
  base64,
  viewerTemplate: buildViewer(),
  share: async stored => {
    const copy = await deliver(path.join(dataDir, stored), outDir);
    onShared?.(copy);
  },
});
