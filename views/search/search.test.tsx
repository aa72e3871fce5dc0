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
  for (const [query, fields] of [
    ['db0417', ', Asset ID: DB-0417'],
    ['2026 yearly', ', Tags: yearly'],
    ['march', ''],
    ['fault', ', Conclusion: No fault was found.'],
    ['panel bakery', ''],
  ]) {
    await searchFor(query);
    expect(button(`Panel A, Bakery, 9 Mar 2026${fields}`)).toBeOnTheScreen();
  }
});

test('two years of one job differ by their date, which shows once', async () => {
  const job = {customerName: 'Bakery', siteName: 'Hall'};
  await startApp({
    projects: [
      {...job, inspectionDate: '2026-03-09', archived: true},
      {...job, inspectionDate: '2027-03-08'},
    ],
  });
  await tap('Search');
  for (const query of ['bakery', 'bakery march']) {
    await searchFor(query);
    for (const date of ['9 Mar 2026 · Archived', '8 Mar 2027']) {
      expect(button(`Panel A, Bakery · Hall, ${date}`)).toBeOnTheScreen();
    }
  }
});

test('no date is shown in place of a damaged one', async () => {
  const {host} = await startApp({projects: [{customerName: 'Bakery'}]});
  const {execute} = await host.openDatabase();
  await execute("UPDATE projects SET inspectionDate = 'x'");
  await tap('Search');
  await searchFor('bakery');
  expect(button('Panel A, Bakery')).toBeOnTheScreen();
});
