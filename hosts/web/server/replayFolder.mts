import {createReadStream, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import type {Plugin} from 'vite';
import type {ListedFile} from 'virtual:served';

export interface ReplayFolder {
  listing: ListedFile[];
  /** Serves the listed files, and nothing else of the folder. */
  plugin: Plugin;
}

const statOf = (file: string) => statSync(file, {throwIfNoEntry: false});

const listJpegs = (folder: string): ListedFile[] =>
  readdirSync(folder)
    .filter(name => /\.jpe?g$/i.test(name))
    .sort(new Intl.Collator('en').compare)
    .flatMap((name, index) => {
      const stats = statOf(path.join(folder, name));
      return stats?.isFile()
        ? {name, size: stats.size, url: `/replay/${index}`}
        : [];
    });

export const openReplayFolder = (folder: string): ReplayFolder => {
  if (!statOf(folder)?.isDirectory()) {
    throw new Error(`--replay needs a folder, and ${folder} is not one.`);
  }
  const listing = listJpegs(folder);
  if (!listing.length) {
    throw new Error(`There are no .jpg or .jpeg files in ${folder}.`);
  }
  return {
    listing,
    plugin: {
      name: 'replay-folder',
      // Returning the function puts it after Vite's check of the Host header.
      configurePreviewServer: server => () =>
        server.middlewares.use((request, response, next) => {
          const file = listing.find(({url}) => url === request.url);
          if (!file) {
            return next();
          }
          response.setHeader('Content-Type', 'image/jpeg');
          response.setHeader('Cache-Control', 'no-store');
          createReadStream(path.join(folder, file.name))
            .on('error', () => {
              response.statusCode = 404;
              response.end('It can no longer be read.');
            })
            .pipe(response);
        }),
    },
  };
};
