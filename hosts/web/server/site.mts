import {createRequire} from 'node:module';
import path from 'node:path';
import type {InlineConfig} from 'vite';
import {build} from 'vite';
import type {ListedFile} from '../adapters/replayFile';
import {createPatchPlugins} from './patches.mts';
import {worklets} from './worklets.mts';

export interface SiteOptions {
  /** The module that registers the screens. */
  appEntry: string;
  replayListing: ListedFile[] | null;
}

const {buildViewer} = createRequire(import.meta.url)('../../../viewer/build');

const inWebHost = (file: string): string =>
  path.resolve(import.meta.dirname, '..', file);

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

const configFor = (
  outDir: string,
  {appEntry, replayListing}: SiteOptions,
): InlineConfig => {
  const patches = createPatchPlugins();
  return {
    configFile: false,
    root: inWebHost('page'),
    // The warnings are all about libraries' code paths for other platforms.
    logLevel: 'error',
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      VIEWER_TEMPLATE: JSON.stringify(buildViewer()),
      REPLAY_LISTING: JSON.stringify(replayListing),
    },
    resolve: {
      extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS],
      alias: [
        {find: 'app-entry', replacement: appEntry},
        {
          find: /^react-native$/,
          replacement: inWebHost('standIns/reactNative.ts'),
        },
        {
          find: 'react-native-navigation',
          replacement: inWebHost('standIns/navigation.ts'),
        },
        {
          find: '@react-native-menu/menu',
          replacement: inWebHost('standIns/menu.tsx'),
        },
        {find: /^(@sqlite\.org\/.*\.wasm)$/, replacement: '$1?url'},
      ],
    },
    plugins: [patches.apply, patches.verify, worklets],
    worker: {format: 'es', plugins: () => [patches.apply]},
    build: {
      outDir,
      emptyOutDir: false,
      // Served from this machine, so size costs less than unreadable traces.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
  };
};

/** A whole build, unlike Vite's dev server, never reloads the page mid-use. */
export const buildSite = async (
  outDir: string,
  options: SiteOptions,
): Promise<void> => {
  // Vite takes this from the caller's shell. Under "test", which Jest sets, the
  // worklets library would replace the page's requestAnimationFrame with timers.
  process.env.NODE_ENV = 'production';
  await build(configFor(outDir, options));
};
