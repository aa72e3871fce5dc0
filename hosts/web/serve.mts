import path from 'node:path';
import {parseArgs} from 'node:util';
import {startServer} from './server/server.mts';

const USAGE = 'Usage: npm run web [-- --port N] [--replay DIR]';

const parsePort = (text: string): number => {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`--port needs a number up to 65535, not "${text}".`);
  }
  return Number(text);
};

try {
  const {values} = parseArgs({
    options: {
      // The browser keeps projects by address, so the default never varies.
      port: {type: 'string', default: '5173'},
      replay: {type: 'string'},
    },
  });
  const address = await startServer({
    appEntry: path.resolve(import.meta.dirname, '../../index.js'),
    port: parsePort(values.port),
    // npm runs scripts in the project's root, and names the user's folder here.
    replayFolder:
      values.replay === undefined
        ? undefined
        : path.resolve(process.env.INIT_CWD ?? '', values.replay),
  });
  console.log(`Thermal Inspection is ready at ${address}`);
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exit(1);
}
