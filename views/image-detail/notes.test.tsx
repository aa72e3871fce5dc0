import {act, fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash-es/range';
import {sceneFrame} from '../../core/workspace/testing/site';
import {pressHardwareBack, resetScreens} from '../../testing/screens';
import {field, layOutStage, pass, startApp, tap, type} from '../testing/app';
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

test.each([
  ['Notes', 'x'.repeat(2001), 'Notes can have at most 2000 characters'],
  ['Tags', `fuse, ${'x'.repeat(81)}`, 'A tag can have at most 80 characters'],
  ['Tags', range(31).join('\n'), 'There can be at most 30 tags'],
])(
  'too much in %s is not taken, and the reason shows until the next edit (%#)',
  async (label, text, reason) => {
    const {database} = await openImage(EARLIER);
    const before = field(label).props.value;
    await type(label, text);
    expect(field(label)).toHaveDisplayValue(before);
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    expect(screen.getByText(`Not added. ${reason}.`)).toBeOnTheScreen();
    expect(database.count(/^BEGIN/)).toBe(0);
    await type(label, 'Less');
    expect(screen.queryByText(/at most/)).toBeNull();
  },
);

test('notes that cannot be written hold the screen until they can', async () => {
  const {host, images} = await openImage();
  const {execute} = await host.openDatabase();
  await execute('PRAGMA query_only = 1');
  await type('Notes', 'Hot lug');
  await tap('Back');
  await tap('Keep editing');
  expect(
    screen.getByText('Your latest changes are not saved.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/readonly database/)).toBeOnTheScreen();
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

test('a note that cannot be written can be discarded, also by the system Back', async () => {
  const {database, images} = await openImage(EARLIER);
  await database.execute('PRAGMA query_only = 1');
  await type('Notes', 'Cold lug');
  await pressHardwareBack();
  await pass();
  await database.execute('PRAGMA query_only = 0');
  await tap('Discard');
  expect(isOnProject()).toBe(true);
  expect(await images()).toMatchObject([EARLIER]);
});

test('what was deleted stays deleted when a later edit passes the limit', async () => {
  const {images} = await openImage({...EARLIER, notes: 'Hot lug. Isolate.'});
  await typeQuickly('Notes', ['Hot lug.', 'Hot lug.'.padEnd(2001, 'x')]);
  await typeQuickly('Tags', ['fuse', 'fuse'.padEnd(81, 'x')]);
  await tap('Back');
  expect(isOnProject()).toBe(true);
  expect(await images()).toMatchObject([{notes: 'Hot lug.', tags: ['fuse']}]);
});

test('typing a note leaves the tags exactly as an earlier version stored them', async () => {
  const {database, images} = await openImage();
  const tags = ['main\nboard', 'a, b'];
  await tap('Back');
  await database.execute('UPDATE images SET tagsJson = ?', [
    JSON.stringify(tags),
  ]);
  await tap(/^Image 1,/);
  await type('Notes', 'Hot lug');
  expect(await images()).toMatchObject([{notes: 'Hot lug', tags}]);
});

test('60 quick keystrokes on a slow disk make a few writes and no refresh, and Back waits for the last', async () => {
  const {database, images} = await openImage();
  const notes = 'The lug of L2 is loose, and its insulation has turned brown.';
  database.commitMs = 500;
  await typeQuickly('Notes', prefixesOf(notes));
  expect(database.count(/^SELECT \*,/)).toBe(0);
  await tap('Back');
  expect(isOnProject()).toBe(false);
  await pass(1000);
  expect(isOnProject()).toBe(true);
  expect(database.count(/^COMMIT/)).toBe(5);
  expect(await images()).toMatchObject([{notes}]);
});

test('neither a keystroke nor its write renders the page around the fields', async () => {
  await openImage();
  const pictureProps = () => screen.UNSAFE_getByType(MeasuredPicture).props;
  const before = pictureProps();
  await typeQuickly('Notes', ['H', 'Ho'], 400);
  expect(pictureProps()).toBe(before);
});

test('a note that is typed quickly is whole when the app is ended at once', async () => {
  const {database} = await openImage();
  await typeQuickly('Notes', prefixesOf('Hot lug on L2'), 0);
  await database.cutOff();
  expect(await database.execute('SELECT notes FROM images')).toEqual([
    {notes: 'Hot lug on L2'},
  ]);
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
