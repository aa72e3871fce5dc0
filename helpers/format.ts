import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

/** By this phone's clock: "today, 14:05" or "6 Jan 2027, 14:05". */
export const formatMoment = (iso: string): string => {
  if (isToday(iso)) {
    return format(iso, "'today,' HH:mm");
  }
  return format(
    iso,
    isYesterday(iso) ? "'yesterday,' HH:mm" : 'd MMM yyyy, HH:mm',
  );
};

export const formatFileSize = (bytes: number): string =>
  bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} kB`
    : `${(bytes / 1e6).toFixed(1)} MB`;

/** The parts that are filled in, on one line. */
export const joinParts = (...parts: string[]): string =>
  parts.filter(Boolean).join(' · ');
