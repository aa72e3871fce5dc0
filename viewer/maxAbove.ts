import type {Unit} from '../core/thermal/units';
import {parseNumber, unitSign, withPlainDigits} from '../core/thermal/units';

const GREATER_THAN = /^>/;
const DEGREES = /[°º˚]?\s*([CF℃℉])?$/i;
/** "1,000" is a thousand in some countries and one in others. So is "1.000". */
const MAYBE_THOUSANDS = /^\D?[1-9]\d{0,2}[.,،]\d{3}$/;

/** Reads "Max above" as people type it: "50", "50,5", "50 °C", ">50". */
export const parseMaxAbove = (
  typed: string,
  unit: Unit,
): {limit?: number | null; problem?: string} => {
  if (typed.trim() === '') {
    return {limit: null};
  }
  const text = withPlainDigits(typed).trim().replace(GREATER_THAN, '');
  const {index, 1: typedUnit = unit} = DEGREES.exec(text)!;
  const figure = text.slice(0, index).trim();
  const limit = parseNumber(figure);
  if (!Number.isFinite(limit)) {
    return {problem: 'Max above must be a number'};
  }
  if (MAYBE_THOUSANDS.test(figure)) {
    return {problem: 'Max above must have no thousands separator'};
  }
  return typedUnit.normalize('NFKC').toUpperCase().endsWith(unit)
    ? {limit}
    : {problem: `Max above must be in ${unitSign(unit)}`};
};
