import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {deliver} from './deliver';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();
const failure = code => Object.assign(new Error(code), {code});

let out;
beforeEach(() => {
  out = newFolder();
});
afterEach(() => jest.restoreAllMocks());

const deliverText = text => {
  const file = path.join(newFolder(), 'a.zip');
  fs.writeFileSync(file, text);
  return deliver(file, out);
};
const delivered = () =>
  Object.fromEntries(
    fs
      .readdirSync(out)
      .map(name => [name, fs.readFileSync(path.join(out, name), 'utf8')]),
  );

test.each([
  ['with links', () => {}],
  [
    'without links',
    () => jest.spyOn(fs.promises, 'link').mockRejectedValue(failure('EPERM')),
  ],
])('never replaces a file, on a disk %s', async (_, setUp) => {
  setUp();
  await deliverText('first');
  expect(await deliverText('second')).toBe(path.join(out, 'a-2.zip'));
  expect(delivered()).toEqual({'a.zip': 'first', 'a-2.zip': 'second'});
});

test.each(['ENOSPC', 'EDQUOT'])(
  '%s is "Not enough storage", and leaves nothing',
  async code => {
    jest.spyOn(fs.promises, 'copyFile').mockImplementation(async (_, to) => {
      fs.writeFileSync(to, 'half');
      throw failure(code);
    });
    await expect(deliverText('whole')).rejects.toThrow('Not enough storage');
    expect(delivered()).toEqual({});
  },
);

test('removes the draft of a killed command, but not of a running one', async () => {
  const {pid: ended} = spawnSync(process.execPath, ['-v']);
  const running = `.thermal-inspection-${process.ppid}.part`;
  for (const name of [
    `.thermal-inspection-${ended}.part`,
    running,
    `${ended}`,
  ]) {
    fs.writeFileSync(path.join(out, name), '');
  }
  await deliverText('');
  expect(delivered()).toEqual({[running]: '', [ended]: '', 'a.zip': ''});
});

test('the same bytes are delivered once, and no file is read whole to know it', async () => {
  jest.spyOn(fs.promises, 'readFile').mockRejectedValue(failure('ENOMEM'));
  await deliverText('first');
  const second = await deliverText('other');
  expect(await deliverText('other')).toBe(second);
  expect(delivered()).toEqual({'a.zip': 'first', 'a-2.zip': 'other'});
});
