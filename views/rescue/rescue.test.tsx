import {screen} from '@testing-library/react-native';
import {unzipSync} from 'fflate';
import {storageFull} from '../../core/errors';
import {projectFields} from '../../core/workspace/testing/samples';
import {openSite, siteOf} from '../../core/workspace/testing/site';
import {createTestHost} from '../../testing/testHost';
import {boot, button, chooseFromMenu, tap} from '../testing/app';

/** Starts on two stored images and their ZIP, after a statement has done its damage. */
const startAfter = async sql => {
  const site = await openSite({share: jest.fn(async () => {})});
  await site.capture();
  await site.capture();
  await site.exportZip();
  await (await site.host.openDatabase()).execute(sql);
  await boot(site.host);
  return site;
};

const sharedEntries = ({share, files}) =>
  Object.keys(unzipSync(files.contents.get(share.mock.lastCall[0])));

test('a database that cannot be read offers one ZIP of all the files, and first says what it holds', async () => {
  const {host} = await startAfter('PRAGMA user_version = 0');
  await tap('Export all files as they are');
  expect(
    await screen.findByText(
      /^It holds the files of 2 images, 1 stored ZIP and the database.*every customer/,
    ),
  ).toBeOnTheScreen();
  expect(host.share).not.toHaveBeenCalled();
  await tap('Create the ZIP');
  await screen.findByText('ZIP created');
  expect(sharedEntries(host)).toHaveLength(7);
});

test('a folder of stored ZIPs that cannot be listed is named', async () => {
  const {host} = await startAfter('PRAGMA user_version = 0');
  const list = host.files.list.bind(host.files);
  host.files.list = path =>
    path.startsWith('exports/') ? Promise.reject(new Error('EIO')) : list(path);
  await tap('Export all files as they are');
  await tap('Create the ZIP');
  await screen.findByText(/exports\/[-\w]+ could not be read\./);
  expect(sharedEntries(host)).toHaveLength(6);
});

test('with no room for the stored ZIPs, they can go by themselves', async () => {
  const {host} = await startAfter('PRAGMA user_version = 0');
  jest.spyOn(host.files, 'create').mockRejectedValueOnce(storageFull());
  await tap('Export all files as they are');
  await tap('Create the ZIP');
  await tap('Leave the stored ZIPs out');
  await screen.findByText(/^It holds the files of 2 images and the database/);
  expect(sharedEntries(host)).toHaveLength(6);
  await tap(/^project-panel-a/);
  expect(sharedEntries(host)).toContain('project.json');
});

test('on a damaged project’s Export screen, it holds only that project', async () => {
  const {host, workspace} = await startAfter('UPDATE images SET minC = 16.25');
  const {id} = await workspace.projects.create(projectFields({name: 'Other'}));
  const stranger = await siteOf(workspace, id).capture();
  for (const name of [/^Panel A,/, 'Export', 'Export all files as they are']) {
    await tap(name);
  }
  await screen.findByText(
    /^It holds the files of 2 images, 1 stored ZIP and this project’s records/,
  );
  await tap('Create the ZIP');
  await screen.findByText('ZIP created');
  expect(sharedEntries(host)).toHaveLength(8);
  expect(sharedEntries(host).join()).not.toContain(stranger.id);
});

test('images that the database does not know are reported, with the same way out', async () => {
  const {host, capture} = await openSite({share: jest.fn(async () => {})});
  await capture();
  await boot({...host, openDatabase: (await createTestHost()).openDatabase});
  await tap(/^Found 1 image in no project/);
  await tap('Create the ZIP');
  await screen.findByText('ZIP created');
  expect(sharedEntries(host)).toHaveLength(3);
});

test('an unreadable image is named, and can be deleted', async () => {
  const {images} = await startAfter(
    "UPDATE images SET tagsJson = '[' WHERE number = 1",
  );
  await tap(/^Panel A, 2\/5/);
  expect(button(/^Image 2,/)).toBeOnTheScreen();
  await tap(/^Image 1 cannot be read/);
  await tap('Delete');
  expect(screen.getByText('1/5 images')).toBeOnTheScreen();
  expect(await images()).toMatchObject([{number: 2}]);
});

test('a damaged project is named in the list, and can be deleted', async () => {
  await startAfter("UPDATE projects SET defaultRadiometryJson = '{'");
  expect(
    button(/^Panel A, Damaged: Default radiometry could not be read/),
  ).toBeOnTheScreen();
  await chooseFromMenu('Panel A', 'Delete');
  await tap('Delete');
  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});
