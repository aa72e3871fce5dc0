import {createReadStream, readdirSync, realpathSync, statSync} from 'node:fs';
import type {ServerResponse} from 'node:http';
import path from 'node:path';
import type {Plugin} from 'vite';
import type {ListedFile} from '../adapters/replayFile';

export interface ReplayFolder {
  listing: ListedFile[];
  /** Serves the listed files, and nothing else of the folder. */
  plugin: Plugin;
}

/**
 * Where a name in the folder really leads, if that is a file in the folder and
 * is not hidden. A broken or circular link leads nowhere.
 */
const servablePath = (folder: string, name: string): string | null => {
  try {
    const target = realpathSync(path.join(folder, name));
    const inside = path.join(realpathSync(folder), path.sep);
    const steps = [name, ...target.slice(inside.length).split(path.sep)];
    const isHidden = steps.some(step => step.startsWith('.'));
    return target.startsWith(inside) && !isHidden && statSync(target).isFile()
      ? target
      : null;
  } catch {
    return null;
  }
};

const listJpegs = (folder: string): ListedFile[] =>
  readdirSync(folder)
    .filter(name => /\.jpe?g$/i.test(name) && servablePath(folder, name))
    .sort(new Intl.Collator('en').compare)
    .map((name, index) => ({
      name,
      size: statSync(path.join(folder, name)).size,
      url: `/replay/${index}`,
    }));

const sendJpeg = (response: ServerResponse, file: string | null): void => {
  const refuse = () => {
    response.statusCode = 404;
    response.end('It can no longer be read.');
  };
  response.setHeader('Cache-Control', 'no-store');
  if (file === null) {
    refuse();
  } else {
    response.setHeader('Content-Type', 'image/jpeg');
    createReadStream(file).on('error', refuse).pipe(response);
  }
};

export const openReplayFolder = (folder: string): ReplayFolder => {
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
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
          // Asked again, since a link may have taken the file's place.
          sendJpeg(response, servablePath(folder, file.name));
        }),
    },
  };
};
