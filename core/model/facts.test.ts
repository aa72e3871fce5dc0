import {formatDay, formatSiteTime} from './facts';

test("times keep the site's clock, whatever the reader's time zone", () => {
  expect(formatSiteTime('2027-01-06T23:59:09-08:00')).toBe(
    '6 Jan 2027, 23:59:09 (UTC-08:00)',
  );
  expect(formatSiteTime('2027-01-01T00:10:00+05:45')).toBe(
    '1 Jan 2027, 00:10:00 (UTC+05:45)',
  );
  expect(formatSiteTime('2027-01-06T12:00:00Z')).toBe(
    '6 Jan 2027, 12:00:00 (UTC+00:00)',
  );
  expect(formatDay('2027-03-28')).toBe('28 Mar 2027');
});
