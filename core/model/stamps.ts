import {format} from 'date-fns/format';
import uuid from 'react-native-uuid';

export const newId = (): string => uuid.v4();

/** The local time with its UTC offset: "2027-01-06T14:05:09.120+01:00". */
export const timestamp = (date: Date = new Date()): string =>
  format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
