import {act, fireEvent, screen} from '@testing-library/react-native';
import {sceneFrame} from '../../core/workspace/testing/site';
import {pressHardwareBack, resetScreens} from '../../testing/screens';
import {
  field,
  layOutStage,
  pass,
  setAppState,
  startApp,
  tap,
  type,
} from '../testing/app';
import {watchDatabase} from '../testing/watchedDatabase';
import {MeasuredPicture} from './MeasuredPicture';

const EARLIER = {notes: 'Hot lug', tags: ['fuse', 'L2']};

const openImage = async (annotation = {}) => {
  const database = await watchDatabase();
  const app = await startApp({
    projects: [{images: [annotation]}],
    openDatabase: database.openDatabase,
  });
  await tap(/^Panel A,/);
  await tap(/^Image 1,/);
  database.statements = [];
  return {...app, database};
};

const typeQuickly = async (label, texts, msEach = 30) => {
  for (const text of texts) {
    await act(async () => fireEvent.changeText(field(label), text));
    await pass(msEach);
  }
};

const prefixesOf = text =>
  [...text].map((_, index) => text.slice(0, index + 1));

const isOnProject = () =>
  screen.queryByRole('button', {name: /^Image 1,/}) !== null;

test.each([
  ['Back', () => tap('Back')],
  ['the system Back', pressHardwareBack],
  ['the app going to the background', () => setAppState('background')],
  ['the app switcher', () => setAppState('inactive')],
  ['the screen closing unasked', resetScreens],
  ['opening Adjust', () => tap('Adjust').then(() => pass(250))],
  ['a pause', () => pass(1000)],
])('typed notes and tags are stored on %s', async (_name, event) => {
  const {images} = await openImage();
  const notes = ' Loose <b>"connector"</b> $&\n\nעל L2 🔥';
  await type('Tags', 'Fuse, fuse ,FUSE, L2');
  await typeQuickly('Notes', [notes], 0);
  await event();
  expect(await images()).toMatchObject([{notes, tags: ['Fuse', 'L2']}]);
});

test('the tile shows a tag as soon as the user is back', async () => {
  await openImage();
  await type('Tags', 'fuse');
  await tap('Back');
  expect(
    await screen.findByRole('button', {name: /^Image 1,.*fuse$/}),
  ).toBeOnTheScreen();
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
  expect(screen.getByText('Not saved. Note kept: none')).toBeOnTheScreen();
  await execute('PRAGMA query_only = 0');
  await tap('Back');
  expect(await images()).toMatchObject([{notes: 'Hot lug'}]);
});

test.each([
  ['Back', () => tap('Back')],
  ['the system Back', pressHardwareBack],
])(
  'looking and leaving by %s asks nothing of a disk that takes no write',
  async (_, leave) => {
    const {database} = await openImage(EARLIER);
    await database.execute('PRAGMA query_only = 1');
    await leave();
    await pass(1000);
    expect(isOnProject()).toBe(true);
    expect(database.count(/^BEGIN/)).toBe(0);
  },
);

test('a note and tags that were cleared for too long a paste are kept, and Discard says so', async () => {
  const {images} = await openImage(EARLIER);
  await typeQuickly('Notes', ['', 'x'.repeat(2001)], 1000);
  await typeQuickly('Tags', ['fuse, L', 'fus', 'f', '', 'x'.repeat(81)], 1000);
  expect(await images()).toMatchObject([EARLIER]);
  await tap('Back');
  expect(
    screen.getAllByText(
      'Not saved. Note kept: “Hot lug” Tags kept: “fuse, L2”',
    ),
  ).toHaveLength(2);
  await tap('Discard');
  await pass(1000);
  expect(isOnProject()).toBe(true);
  expect(await images()).toMatchObject([EARLIER]);
});

test('a note and a tag that are both too long give two field errors, and no other', async () => {
  const {database} = await openImage();
  await type('Notes', 'x'.repeat(2001));
  await type('Tags', 'x'.repeat(81));
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getAllByRole('alert').map(({props}) => props.children)).toEqual(
    [
      'Notes can have at most 2000 characters',
      'A tag can have at most 80 characters',
    ],
  );
  expect(screen.queryByText('Dismiss')).toBeNull();
  expect(database.count(/^BEGIN/)).toBe(0);
});

test('60 quick keystrokes on a slow disk make a few writes and no refresh, and Back waits for one', async () => {
  const {database, images} = await openImage();
  const notes = 'The lug of L2 is loose, and its insulation has turned brown.';
  database.commitMs = 50;
  await typeQuickly('Notes', prefixesOf(notes));
  expect(database.count(/^SELECT \*,/)).toBe(0);
  await tap('Back');
  expect(isOnProject()).toBe(true);
  expect(database.count(/^COMMIT/)).toBe(2);
  expect(await images()).toMatchObject([{notes}]);
});

test('neither a keystroke nor its write renders the page around the fields', async () => {
  await openImage();
  const pictureProps = () => screen.UNSAFE_getByType(MeasuredPicture).props;
  const before = pictureProps();
  await typeQuickly('Notes', ['H', 'Ho'], 400);
  expect(pictureProps()).toBe(before);
});

test('a first change is written at once, and typing without a pause within two seconds', async () => {
  const {images} = await openImage();
  const texts = prefixesOf('Hot lug on L2');
  await typeQuickly('Notes', texts.slice(0, 1), 0);
  expect(await images()).toMatchObject([{notes: 'H'}]);
  await typeQuickly('Notes', texts.slice(1), 200);
  expect((await images())[0].notes).toMatch(/^Hot lug on/);
});

test('a tag with a decimal comma stays one tag when another is added', async () => {
  const {images} = await openImage();
  await typeQuickly('Tags', prefixesOf('1,5 mm²'));
  await tap('Back');
  await tap(/^Image 1,/);
  await type('Tags', `${field('Tags').props.value}, 4`);
  await tap('Back');
  expect(await images()).toMatchObject([{tags: ['1,5 mm²', '4']}]);
});

test('a note that is being typed outlasts an adjustment, which says what it changed', async () => {
  const {images} = await openImage({
    frame: sceneFrame({width: 12, height: 16}),
  });
  await typeQuickly('Notes', ['Hot', 'Hot lug'], 0);
  await tap('Adjust');
  await layOutStage();
  await tap(/^Radiometry/);
  await type('Emissivity', '0.7');
  await tap('Done');
  await tap('Save');
  expect(await screen.findByText('Changed')).toBeOnTheScreen();
  expect(field('Notes')).toHaveDisplayValue('Hot lug');
  expect(await images()).toMatchObject([{notes: 'Hot lug', emissivity: 0.7}]);
});

test('deleting an image whose note was refused asks no more and reports no problem', async () => {
  const {images} = await openImage(EARLIER);
  await typeQuickly('Notes', ['', 'x'.repeat(2001)], 400);
  await tap('Delete image');
  await tap('Delete');
  await pass(1000);
  expect(screen.getByText('Image deleted')).toBeOnTheScreen();
  expect(await images()).toEqual([]);
});

test('a tag that is refused does not cost the note', async () => {
  const {images} = await openImage();
  await type('Tags', 'x'.repeat(81));
  await type('Notes', 'Hot lug');
  await pass(250);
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
