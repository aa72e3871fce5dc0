/** Zero-width spaces, soft hyphens, direction marks and their kind. */
export const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Line breaks of every kind, tabs and the other control characters. */
export const BREAKS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;

/** Whether nothing would be seen of a text. U+2800 is Braille's empty cell. */
export const isBlank = (text: string): boolean =>
  !/[^\s\p{Cc}\u2800]/u.test(text.replace(INVISIBLE, ''));

/** Trimmed, with one space for each break, and empty if it is blank. */
export const oneLine = (text: string): string =>
  text
    .split(BREAKS)
    .filter(line => !isBlank(line))
    .map(line => line.trim())
    .join(' ');
