/** How far temperatures can be trusted. */
export type Trust = 'exact' | 'rough' | 'unusable';

const BY_NUC_STATE = new Map<string, Trust>([
  ['VALID_RAD', 'exact'],
  ['DESIRED', 'exact'],
  ['PROGRESS', 'unusable'],
  ['VALID_IMG', 'unusable'],
  ['INVALID', 'unusable'],
  ['BAD', 'unusable'],
]);

/** A state that the SDK does not vouch for, or that is new to us, is rough. */
export const trustIn = (nucState: string): Trust =>
  BY_NUC_STATE.get(nucState) ?? 'rough';
