import {screen} from '@testing-library/react-native';
import {createTestHost} from '../../testing/testHost';
import {boot, button, chooseFromMenu, startApp, tap} from '../testing/app';

test('an archived project can be viewed and exported, but takes no captures', async () => {
  await startApp({projects: [{archived: true}]});
  await tap(/^Archived/);
  await tap(/^Panel A,/);
  expect(button('Capture')).toBeDisabled();
  expect(screen.getByText(/This project is archived/)).toBeOnTheScreen();
  await tap('Export');
  await tap('Export anyway');
  expect(await screen.findByText('ZIP created')).toBeOnTheScreen();
});

test('unarchiving is refused at the limit, and works below it', async () => {
  await startApp({
    projects: [{archived: true}, {name: 'Loft'}, {name: 'Boiler'}],
  });
  await tap(/^Archived/);
  await chooseFromMenu('Panel A', 'Unarchive');
  expect(screen.getByText(/Demo allows 2 active projects/)).toBeOnTheScreen();
  await tap('Back');
  await chooseFromMenu('Loft', 'Archive');
  await tap(/^Archived/);
  await chooseFromMenu('Panel A', 'Unarchive');
  await tap('Back');
  expect(button(/^Panel A,/)).toBeOnTheScreen();
});

test('deleting asks first, says what would be lost, and removes the files', async () => {
  const {files} = await startApp({projects: [{images: [{}, {}]}]});
  await chooseFromMenu('Panel A', 'Delete');
  expect(
    screen.getByText(/with its 2 images, from this phone for good/),
  ).toBeOnTheScreen();
  await tap('Cancel');

  await tap(/^Panel A, 2\/5/);
  await tap('Export');
  await screen.findByText('ZIP created');
  await tap('Back');
  await tap('Back');
  await chooseFromMenu('Panel A', 'Delete');
  // Whether the ZIP was ever sent cannot be known.
  expect(
    screen.getByText(/2 images and 1 ZIP, from this phone for good/),
  ).toBeOnTheScreen();
  await tap('Delete');
  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  expect(files()).toEqual([]);
});

test('a database from a newer version is explained, and nothing can be added to it', async () => {
  const host = await createTestHost();
  await (await host.openDatabase()).execute('PRAGMA user_version = 99');
  await boot(host);
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  expect(button('New project')).toBeDisabled();
});
