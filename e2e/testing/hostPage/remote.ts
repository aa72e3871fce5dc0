import path from 'node:path';
import type {Files} from '../../../core/storage/files';
import type {SqlDriver} from '../../../core/storage/sql';
import {startCommand} from '../server';

/** The web host's own server and page, with entry.ts in place of the app. */
export const startHostPage = () =>
  startCommand(process.execPath, [
    require.resolve('tsx/cli'),
    path.join(__dirname, 'serve.mts'),
    path.join(__dirname, 'entry.ts'),
  ]);

/** The page's host, once it has started, as if it were in this process. */
export const remoteHost = async page => {
  await page.waitForFunction('Boolean(window.hostCall)');
  const call = async (name, ...args) => {
    const {value, error} = await page.evaluate(
      sent => window.hostCall(sent.name, sent.args),
      {name, args},
    );
    if (error) {
      throw Object.assign(new Error(error.message), error);
    }
    return value;
  };

  // A view crosses with its whole buffer, which serialising would cut off.
  const files: Files = {
    create: async file => {
      const writer = await call('create', file);
      return {
        write: ({buffer, byteOffset, length}, position) =>
          call(
            'write',
            writer,
            new Uint8Array(buffer),
            byteOffset,
            length,
            position,
          ),
        finish: () => call('finish', writer),
        abandon: () => call('abandon', writer),
      };
    },
    read: async file => {
      const [whole, offset, length] = (await call('read', file)) ?? [];
      return whole
        ? Uint8Array.from(whole).subarray(offset, offset + length)
        : null;
    },
    readPart: async (...args) =>
      Uint8Array.from(await call('readPart', ...args)),
    sizeOf: file => call('sizeOf', file),
    remove: file => call('remove', file),
    list: async folder => Array.from(await call('list', folder)),
    uriFor: file => call('uriFor', file),
  };

  const openDatabase = async (): Promise<SqlDriver> => {
    await call('openDatabase');
    return {
      execute: (sql, params) => call('execute', sql, params),
      close: () => call('close'),
    };
  };

  return {call, files, openDatabase, readDatabase: () => call('readDatabase')};
};
