import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressHardwareBack} from '../../testing/screens';
import {
  button,
  field,
  pass,
  setAppState,
  startApp,
  tap,
  type,
} from '../testing/app';

const openImage = async () => {
  const app = await startApp({projects: [{images: [{}]}]});
  await tap(/^Panel A,/);
  await tap(/^Image 1,/);
  return app;
};

test.each([
  ['Back', () => tap('Back')],
  ['the system Back', pressHardwareBack],
  ['the app going to the background', () => setAppState('background')],
  ['a pause', () => pass(1000)],
])('typed notes and tags are stored on %s', async (_name, event) => {
  const {images} = await openImage();
  const notes = ' Loose <b>"connector"</b> $&\n\nעל L2 🔥';
  await type('Tags', 'Fuse, fuse ,FUSE, L2');
  fireEvent.changeText(field('Notes'), notes);
  await event();
  await pass();
  expect(await images()).toMatchObject([{notes, tags: ['Fuse', 'L2']}]);
});

test('the tile shows a tag as soon as the user is back', async () => {
  await openImage();
  await type('Tags', 'fuse');
  await tap('Back');
  expect(button(/^Image 1,.*fuse$/)).toBeOnTheScreen();
});

test('notes that are too long are neither cut nor lost without a question', async () => {
  await openImage();
  await type('Notes', 'x'.repeat(2001));
  expect(
    screen.getByText('Notes can have at most 2000 characters'),
  ).toBeOnTheScreen();
  await tap('Back');
  await tap('Keep editing');
  expect(field('Notes').props.value).toHaveLength(2001);
});

test('notes that cannot be written hold the screen until they can', async () => {
  const {host, images} = await openImage();
  const {execute} = await host.openDatabase();
  await execute('PRAGMA query_only = 1');
  await type('Notes', 'Hot lug');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByText('Not saved.')).toBeOnTheScreen();
  await execute('PRAGMA query_only = 0');
  await tap('Back');
  expect(await images()).toMatchObject([{notes: 'Hot lug'}]);
});

test('each keystroke is written at once, with no timer to wait for', async () => {
  const {images} = await openImage();
  for (const notes of ['L', 'Lu', 'Lug']) {
    await act(async () => fireEvent.changeText(field('Notes'), notes));
    await pass(0);
    expect(await images()).toMatchObject([{notes}]);
  }
});

test('a tag that is refused does not cost the note', async () => {
  const {images} = await openImage();
  await type('Tags', 'x'.repeat(81));
  await type('Notes', 'Hot lug');
  expect(
    screen.getByText('A tag can have at most 80 characters'),
  ).toBeOnTheScreen();
  expect(await images()).toMatchObject([{notes: 'Hot lug', tags: []}]);
});

test('deleting asks first, and says when a stored ZIP may still hold the image', async () => {
  const {images} = await openImage();
  await tap('Delete image');
  expect(screen.getByText(/from this phone for good\.$/)).toBeOnTheScreen();
  await tap('Cancel');
  for (const name of ['Back', 'Export', 'Back', /^Image 1,/, 'Delete image']) {
    await tap(name);
  }
  expect(
    screen.getByText(/A ZIP on this phone may still hold it/),
  ).toBeOnTheScreen();
  await tap('Cancel');
  expect(await images()).toHaveLength(1);
});
