import round from 'lodash-es/round';

export const UNITS = ['C', 'F'] as const;
export type Unit = (typeof UNITS)[number];

export const unitSign = (unit: Unit): string => `°${unit}`;

export const toUnit = (celsius: number, unit: Unit): number =>
  unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;

/** A difference of two temperatures, which has no offset. */
export const spanInUnit = (celsius: number, unit: Unit): number =>
  unit === 'F' ? (celsius * 9) / 5 : celsius;

/** Rounded far below any real precision, so that 69.8 °F is exactly 21 °C. */
export const fromUnit = (value: number, unit: Unit): number =>
  unit === 'F' ? round(((value - 32) * 5) / 9, 9) : value;

/** Those who measure in °F measure in feet. */
export const LENGTH_UNITS: Record<Unit, {sign: string; metres: number}> = {
  C: {sign: 'm', metres: 1},
  F: {sign: 'ft', metres: 0.3048},
};

const withMinus = (text: string): string => text.replace('-', '−');

/** At most `decimals` places, with no trailing zeros and a true minus sign. */
export const formatNumber = (value: number, decimals: number): string =>
  withMinus(String(round(value, decimals)));

/** As a reading is shown. */
export const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** Always one decimal, so that a changing figure keeps its width: "21.0". */
export const formatTenths = (value: number): string =>
  withMinus(toTenths(value).toFixed(1));

export const formatDegrees = (celsius: number, unit: Unit): string =>
  formatTenths(toUnit(celsius, unit));

/** For a limit or a setting, with its unit: "−20 °C". */
export const formatTemperature = (celsius: number, unit: Unit): string =>
  `${formatNumber(toUnit(celsius, unit), 2)} ${unitSign(unit)}`;

/** In whole metres or feet: "16 ft". */
export const formatRoughLength = (metres: number, unit: Unit): string =>
  `${Math.round(metres / LENGTH_UNITS[unit].metres)} ${LENGTH_UNITS[unit].sign}`;

/** Full-width, Arabic and Persian digits as 0 to 9, without the direction marks that a paste brings. */
export const withPlainDigits = (text: string): string =>
  text
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[！-～]/g, wide => wide.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));

/** A number as people type it: "0,85", ".85", " 0.85 ", "−5", "٠٫٨٥". Else NaN. */
export const parseNumber = (text: string): number => {
  const plain = withPlainDigits(text)
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/[,٫،]/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
};
