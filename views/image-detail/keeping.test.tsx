import {act, fireEvent, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {splitTags} from '../../core/model/tags';
import {pressHardwareBack, resetScreens} from '../../testing/screens';
import {boot, field, pass, startApp, tap} from '../testing/app';
import {watchDatabase} from '../testing/watchedDatabase';

const EDITS = {
  type: text => `${text}a`,
  'type a tag': text => `${text}, 1,5 mm²`,
  backspace: text => text.slice(0, -1),
  clear: () => '',
  'paste too much': text => text + 'x'.repeat(2001),
};

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      label: fc.constantFrom('Notes', 'Tags'),
      edit: fc.constantFrom(...Object.keys(EDITS)),
      // Some end inside a write, or before one is due.
      waitMs: fc.constantFrom(0, 20, 400, 400),
    }),
  },
  {weight: 1, arbitrary: fc.constantFrom('Back', 'Keep editing', 'restart')},
);

const shown = () => ({
  notes: field('Notes').props.value,
  tags: splitTags(field('Tags').props.value),
});

/** What the screen says is kept, or null while it is saving. */
const saidToBeKept = () => {
  if (screen.queryByText('Saving…')) {
    return null;
  }
  const [status] = screen.getAllByText(/^(Changes are saved|Not saved)/);
  const quoted = name =>
    new RegExp(`${name} kept: (?:“(.*)”|none)`).exec(status.props.children);
  const [note, tags] = [quoted('Note'), quoted('Tags')];
  return {
    ...shown(),
    ...(note && {notes: note[1] ?? ''}),
    ...(tags && {tags: splitTags(tags[1] ?? '')}),
  };
};

test('the stored note and tags are always what the screen last said was kept', async () => {
  const database = await watchDatabase();
  const {host} = await startApp({
    projects: [{images: [{}]}],
    openDatabase: database.openDatabase,
  });
  const stored = async () => {
    const [row] = await database.execute('SELECT notes, tagsJson FROM images');
    return {notes: row.notes, tags: JSON.parse(row.tagsJson)};
  };
  const restart = async () => {
    await database.cutOff();
    screen.unmount();
    await resetScreens();
    database.commitMs = 0;
    await boot(host);
    database.commitMs = 30;
    await tap(/^Panel A,/);
    await tap(/^Image 1,/);
  };
  let lastSaid;
  let isTypedSince;
  const check = async () => {
    const said = saidToBeKept();
    if (said) {
      expect(await stored()).toEqual(said);
      [lastSaid, isTypedSince] = [said, false];
    }
  };
  const take = async action => {
    if (action.edit) {
      const input = field(action.label);
      const text = EDITS[action.edit](input.props.value);
      await act(async () => fireEvent.changeText(input, text));
      isTypedSince = true;
      await pass(action.waitMs);
    } else if (action === 'restart') {
      await restart();
      if (!isTypedSince) {
        expect(shown()).toEqual(lastSaid);
      }
    } else {
      const typed = shown();
      await pressHardwareBack();
      await pass(100);
      const isAsked = screen.queryByText('Discard your changes?') !== null;
      const promised = isAsked ? saidToBeKept() : typed;
      if (isAsked && action === 'Keep editing') {
        await tap('Keep editing');
        expect(shown()).toEqual(typed);
        return;
      }
      if (isAsked) {
        await tap('Discard');
      }
      await pass(400);
      await tap(/^Image 1,/);
      expect(shown()).toEqual(promised);
    }
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 12, maxLength: 12}),
      async actions => {
        await database.cutOff();
        await database.execute(
          `UPDATE images SET notes = 'Hot lug', tagsJson = '["fuse","L2"]'`,
        );
        await restart();
        await check();
        for (const action of actions) {
          await take(action);
          await check();
        }
      },
    ),
    {numRuns: 6, endOnFailure: true},
  );
});
