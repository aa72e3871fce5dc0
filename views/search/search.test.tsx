import {button, pass, startApp, tap, type} from '../testing/app';

const searchFor = async query => {
  await type('Search', query);
  await pass(200);
  await pass();
};

test('a result shows what matched', async () => {
  const notes = `${'Even load on each phase. '.repeat(60)}Replace the busbar.`;
  await startApp({
    projects: [
      {
        customerName: 'Bakery',
        deviceId: 'DB-0417',
        inspectionDate: '2026-03-09',
        tags: ['yearly'],
        conclusion: 'No fault was found.',
        images: [{notes}],
      },
    ],
  });
  await tap('Search');
  await searchFor('busbar');
  expect(
    button('Image 1, … each phase. Replace the busbar.'),
  ).toBeOnTheScreen();
  for (const [query, row] of [
    ['db-0417', 'Panel A, Bakery, Asset ID: DB-0417'],
    [
      '2026 yearly',
      'Panel A, Bakery, Tags: yearly, Inspection date: 9 Mar 2026',
    ],
    ['march', 'Panel A, Bakery, Inspection date: 9 March 2026'],
    ['fault', 'Panel A, Bakery, Conclusion: No fault was found.'],
    ['panel bakery', 'Panel A, Bakery'],
  ]) {
    await searchFor(query);
    expect(button(row)).toBeOnTheScreen();
  }
});
