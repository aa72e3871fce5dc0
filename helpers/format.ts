import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

const DAYS_AGO = ["'today'", "'yesterday'"];

/** By this phone's clock: "today, 14:05" or "6 Jan 2027, 14:05". */
export const formatMoment = (iso: string, today: number): string => {
  const day = DAYS_AGO[differenceInCalendarDays(today, iso)] ?? 'd MMM yyyy';
  return format(iso, `${day}, HH:mm`);
};

export const formatFileSize = (bytes: number): string =>
  bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} kB`
    : `${(bytes / 1e6).toFixed(1)} MB`;

/** The parts that are filled in, on one line. */
export const joinParts = (...parts: string[]): string =>
  parts.filter(Boolean).join(' · ');
