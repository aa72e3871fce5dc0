import {screen} from '@testing-library/react-native';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Navigation} from 'react-native-navigation';
import {sceneFrame} from '../core/workspace/testing/site';
import {openSqlite} from '../hosts/node/sqlite';
import {getStack} from '../hosts/web/standIns/stack';
import {pressHardwareBack} from '../testing/screens';
import {boot, layOutStage, outside, pass, startApp, tap} from './testing/app';

const NOTED = {
  frame: sceneFrame({width: 12, height: 16}),
  notes: 'Hot lug',
  tags: ['fuse'],
};

test('opening every screen and sheet, and touching nothing, leaves the database’s bytes as they were', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'thermal-looking-'));
  const file = path.join(folder, 'inspections.db');
  const {execute, close} = await openSqlite(file);
  const registered = jest.spyOn(Navigation, 'registerComponent');
  const {host} = await startApp({
    projects: [
      {images: [NOTED]},
      {name: 'Loft', images: [NOTED], archived: true},
    ],
    openDatabase: async () => ({execute, close: async () => {}}),
  });
  const bytes = async () => {
    await execute('PRAGMA wal_checkpoint(TRUNCATE)');
    return readFileSync(file);
  };
  const seen = new Set();
  const settle = async () => {
    await layOutStage();
    await pass(500);
    seen.add(getStack().at(-1).name);
  };
  const walk = async (...steps) => {
    for (const step of steps) {
      await (typeof step === 'function' ? step() : tap(step));
      await settle();
    }
  };
  const sheets = [/^Radiometry/, 'Done', /^Palette/, 'Done'];
  const openRescue = () =>
    outside(() =>
      Navigation.push(getStack().at(-1).id, {component: {name: 'Rescue'}}),
    );

  // Export makes and lists a ZIP if there is no current one.
  await walk(
    /^Panel A,/,
    'Export',
    () => screen.findByRole('button', {name: 'Share'}),
    'Back',
    'Back',
  );
  const before = await bytes();

  screen.unmount();
  await boot(host);
  await walk('Search', 'Back', 'Settings', 'Cancel', 'New project', 'Cancel');
  await walk(/^Archived/, /^Loft,/, /^Image 1,/, 'Back', 'Back', 'Back');
  await walk(/^Panel A,/, 'Edit', 'Cancel', 'Edit', 'Save', 'Export', 'Back');
  await walk('Capture', ...sheets, 'Back');
  await walk(
    /^Image 1,/,
    'Adjust',
    ...sheets,
    'Cancel',
    pressHardwareBack,
    'Back',
  );
  await walk(openRescue, 'Back');

  expect(seen).toEqual(new Set(registered.mock.calls.map(([name]) => name)));
  expect((await bytes()).equals(before)).toBe(true);
  await close();
  rmSync(folder, {recursive: true});
});
