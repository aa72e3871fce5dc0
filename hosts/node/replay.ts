// npm run replay. It exits with 0 if all was stored and exported, with 1 if
// anything was not, and with 2 if the command line is wrong.
import {messageOf} from '../../core/errors';
import {lockFolder} from './dataFolder';
import {makeFolder, temporaryFolder, writing} from './disk';
import {createNodeHost} from './host';
import {explainedBy, reportProblem} from './problems';
import type {ReplayOptions} from './replayOptions';
import {parseReplayOptions, USAGE} from './replayOptions';
import {runReplay} from './runReplay';

const replay = async (options: ReplayOptions): Promise<void> => {
  const {outDir, dataDir = temporaryFolder('thermal-replay-')} = options;
  for (const folder of [outDir, dataDir]) {
    await writing(() => makeFolder(folder)).catch(
      explainedBy(`Cannot use ${folder} as a folder`),
    );
  }
  const unlock = await lockFolder(dataDir, () =>
    console.error(`Waiting for another command to finish with ${dataDir}`),
  ).catch(explainedBy(`Cannot write to ${dataDir}`));
  const host = await createNodeHost({dataDir, outDir, onShared: console.log});
  await runReplay(host, options).finally(unlock);
};

const main = (args: string[]): void => {
  if (args.includes('--help') || args.includes('-h')) {
    console.log(USAGE);
    return;
  }
  try {
    // npm runs a script in the package's folder, and keeps the user's here.
    const options = parseReplayOptions(args, process.env.INIT_CWD ?? '.');
    replay(options).catch(error => reportProblem(messageOf(error)));
  } catch (error) {
    console.error(`${messageOf(error)}\n\n${USAGE}`);
    process.exitCode = 2;
  }
};

// A reader that has had enough, such as `head`, must not stop the captures.
process.stdout.on('error', () => {});

main(process.argv.slice(2));
