import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT} from '../../testing/needs';

/** Runs a command that serves, until it prints its address. Rejects with its output if it exits. */
export const startCommand = async (command, args, cwd = ROOT) => {
  // In a process group of its own, so that stopping npm stops the server too.
  const child = spawn(command, args, {cwd, detached: true, stdio: 'pipe'});
  const closed = once(child, 'close');
  let output = '';
  child.stderr.on('data', text => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', text => {
      output += text;
      const address = /(http:\/\/127\.0\.0\.1:\d+\/)\n/.exec(output);
      if (address) {
        resolve(address[1]);
      }
    });
    closed.then(
      ([code]) => reject(new Error(`Exit ${code}: ${output}`)),
      reject,
    );
  });
  return {
    url,
    stop: async () => {
      process.kill(-child.pid, 'SIGTERM');
      await closed;
    },
  };
};

/** `npm run web` on a free port, without the install step that `npm test` has run. */
export const startWeb = (args = [], cwd = ROOT) =>
  startCommand(
    'npm',
    [
      '--prefix',
      ROOT,
      'run',
      'web',
      '--silent',
      '--ignore-scripts',
      '--',
      '--port',
      '0',
      ...args,
    ],
    cwd,
  );
