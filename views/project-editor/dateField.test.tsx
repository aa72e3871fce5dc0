import {screen, within} from '@testing-library/react-native';
import {pressHardwareBack} from '../../testing/screens';
import {button, startApp, tap} from '../testing/app';

const openPicker = async inspectionDate => {
  await startApp({projects: [{inspectionDate}]});
  await tap(/^Panel A,/);
  await tap('Edit');
  await tap(/^Inspection date/);
};

test.each([
  ['2027-01-06', ['Previous year'], '6 Jan 2026'],
  ['2027-01-06', ['Previous month'], '6 Dec 2026'],
  ['2027-01-31', ['Next month', 'Next month'], '31 Mar 2027'],
  ['2028-02-29', ['Next year'], '28 Feb 2029'],
  [
    '2027-01-06',
    ['Next month', 'Monday 1 February 2027', 'Next year'],
    '1 Feb 2028',
  ],
])('from %s, %j sets %s', async (day, taps, shown) => {
  await openPicker(day);
  for (const name of taps) {
    await tap(name);
  }
  expect(button(`Inspection date, ${shown}`)).toBeOnTheScreen();
});

test('a month that spans six weeks has all its days, and no others', async () => {
  await openPicker('2027-05-06');
  expect(
    screen
      .getAllByLabelText(/day \d+ \w+ \d{4}$/)
      .map(day => within(day).getByText(/\d/).props.children),
  ).toEqual(Array.from({length: 31}, (_, index) => index + 1));
  expect(button('Thursday 6 May 2027')).toBeSelected();
});

test('a picked date is stored by Save, and Back asks before it is lost', async () => {
  await openPicker('2027-01-06');
  await tap('Next year');
  await pressHardwareBack();
  await tap('Keep editing');
  await tap('Save');
  expect(await screen.findByText('6 Jan 2028')).toBeOnTheScreen();
  expect(screen.queryByText('Edit project')).toBeNull();
});
