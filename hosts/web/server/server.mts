import {mkdtempSync, rmSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {preview} from 'vite';
import {openReplayFolder} from './replayFolder.mts';
import {buildSite} from './site.mts';

export interface ServerOptions {
  appEntry: string;
  /** 0 takes any free port. */
  port: number;
  replayFolder?: string;
}

const HOST = '127.0.0.1';

/** A folder that lasts as long as this process. */
const makeRunFolder = (): string => {
  const folder = mkdtempSync(path.join(tmpdir(), 'thermal-web-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  return folder;
};

/** Builds the app and serves it. Resolves to its address once it is ready. */
export const startServer = async ({
  appEntry,
  port,
  replayFolder,
}: ServerOptions): Promise<string> => {
  const replay = replayFolder ? openReplayFolder(replayFolder) : undefined;
  const outDir = makeRunFolder();
  await buildSite(outDir, {appEntry, replayListing: replay?.listing ?? null});
  const {httpServer} = await preview({
    configFile: false,
    logLevel: 'warn',
    appType: 'mpa',
    build: {outDir},
    plugins: [replay?.plugin],
    preview: {host: HOST, port, strictPort: true, cors: false},
  });
  return `http://${HOST}:${(httpServer.address() as AddressInfo).port}/`;
};
