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
      // The short waits end inside a write.
      waitMs: fc.constantFrom(0, 20, 400, 400),
    }),
  },
  {weight: 1, arbitrary: fc.constantFrom('Back', 'restart')},
);

const shown = () => ({
  notes: field('Notes').props.value,
  tags: splitTags(field('Tags').props.value),
});

test('the screen and the store differ by no more than a write in progress', async () => {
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
  /** All that the screen has shown since the writes last had time to end. */
  let recent;
  const take = async action => {
    if (action.edit) {
      const input = field(action.label);
      const before = input.props.value;
      const text = EDITS[action.edit](before);
      await act(async () => fireEvent.changeText(input, text));
      await pass(action.waitMs);
      expect(input.props.value).toBe(text.length > 2000 ? before : text);
      recent = action.waitMs === 400 ? [shown()] : [...recent, shown()];
    } else if (action === 'restart') {
      await restart();
      expect(recent).toContainEqual(shown());
      recent = [shown()];
    } else {
      recent = [shown()];
      await pressHardwareBack();
      await pass(400);
      await tap(/^Image 1,/);
      expect([shown()]).toEqual(recent);
    }
    expect(recent).toContainEqual(await stored());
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
        recent = [shown()];
        for (const action of actions) {
          await take(action);
        }
      },
    ),
    {numRuns: 6, endOnFailure: true},
  );
});
