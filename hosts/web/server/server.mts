import type {AddressInfo} from 'node:net';
import {preview} from 'vite';
import {temporaryFolder} from '../../node/disk';
import {openReplayFolder} from './replayFolder.mts';
import {buildSite} from './site.mts';

export interface ServerOptions {
  appEntry: string;
  /** 0 takes any free port. */
  port: number;
  replayFolder?: string;
}

const HOST = '127.0.0.1';

/** Builds the app and serves it. Resolves to its address once it is ready. */
export const startServer = async ({
  appEntry,
  port,
  replayFolder,
}: ServerOptions): Promise<string> => {
  const replay = replayFolder ? openReplayFolder(replayFolder) : undefined;
  const outDir = temporaryFolder('thermal-web-');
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
