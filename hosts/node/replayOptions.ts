import path from 'node:path';
import {parseArgs} from 'node:util';
import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import {messageOf} from '../../core/errors';
import {checked} from '../../core/model/checked';
import type {Edition} from '../../core/model/edition';
import {EDITIONS} from '../../core/model/edition';
import {isBlank} from '../../core/model/oneLine';
import {blankProject, projectSchema} from '../../core/model/projectSchema';
import {fieldsFor} from '../../core/thermal/fieldsFor';
import type {PaletteName} from '../../core/thermal/palettes';
import {PALETTE_NAMES} from '../../core/thermal/palettes';
import type {Points, Probe} from '../../core/thermal/points';
import {BOX_READS, POINT_NAMES} from '../../core/thermal/points';
import {quantitySchema} from '../../core/thermal/quantity';
import type {Radiometry} from '../../core/thermal/radiometry';
import {
  FACTORY_RADIOMETRY,
  RADIOMETRY_QUANTITIES,
} from '../../core/thermal/radiometry';
import {parseNumber} from '../../core/thermal/units';

export const USAGE = `Usage: npm run replay -- --out DIR [options] [FILE...]

Captures each FLIR radiometric JPEG into a project, and exports the project.

  --out DIR        the folder that gets the ZIP
  --project NAME   the project's name (Replay)
  --data DIR       keep the database and files there, and reuse the project
  --edition NAME   demo or pro (demo)
  --adjust N       with --data and no files: measure image N again
  --palette NAME   ${PALETTE_NAMES.join(', ')}
  --spot X:Y       0 to 1 from the left and from the top (0.5:0.5)
  --reference X:Y  a second point, which gives ΔT
                   either may be a box: READS:LEFT:TOP:RIGHT:BOTTOM, where
                   READS is ${BOX_READS.join(', ')}
  --emissivity N   these five replace the project's default radiometry
  --reflected °C
  --distance m
  --air °C
  --humidity %`;

export interface ReplayOptions {
  outDir: string;
  dataDir: string | undefined;
  projectName: string;
  edition: Edition;
  /** The number of the image to measure again. */
  adjust: number | undefined;
  radiometry: Partial<Radiometry>;
  points: Partial<Points>;
  palette: PaletteName | undefined;
  /** Each as it was typed, and where that is. */
  files: {name: string; path: string}[];
}

const RADIOMETRY_OPTIONS: Record<keyof Radiometry, string> = {
  emissivity: 'emissivity',
  reflectedC: 'reflected',
  distanceM: 'distance',
  airC: 'air',
  humidityPct: 'humidity',
};

const NAMES = [
  'out',
  'project',
  'data',
  'edition',
  'adjust',
  'palette',
  ...POINT_NAMES,
  ...Object.values(RADIOMETRY_OPTIONS),
];

// Not strict, because strict parsing takes the -5 of `--reflected -5` for an option.
const split = (args: string[]) => {
  const {tokens} = parseArgs({
    args: args.map(arg => arg.replace(/^--[^=]+/, name => name.toLowerCase())),
    options: Object.fromEntries(NAMES.map(name => [name, {type: 'string'}])),
    strict: false,
    tokens: true,
  });
  const values: Partial<Record<string, string>> = {};
  for (const token of tokens.filter(each => each.kind === 'option')) {
    if (!NAMES.includes(token.name)) {
      throw new Error(`There is no option ${args[token.index]}`);
    }
    const isNextOption = !token.inlineValue && token.value?.startsWith('--');
    if (!token.value?.trim() || isNextOption) {
      throw new Error(`${token.rawName} needs a value`);
    }
    values[token.name] = token.value;
  }
  const positionals = tokens
    .filter(({kind}) => kind === 'positional')
    .map(({index}) => args[index]);
  return {values, positionals};
};

const oneOf =
  <Name extends string>(noun: string, names: readonly Name[]) =>
  (text: string): Name => {
    const name = names.find(each => each === text.trim().toLowerCase());
    if (!name) {
      throw new Error(
        `The ${noun} must be ${names.slice(0, -1).join(', ')} or ${names.at(-1)}`,
      );
    }
    return name;
  };

const fractionsOf = (parts: string[], count: number): number[] => {
  const fractions = parts.map(parseNumber);
  if (parts.length !== count || !fractions.every(at => at >= 0 && at <= 1)) {
    throw new Error(
      'A point is X:Y, and a box READS:LEFT:TOP:RIGHT:BOTTOM, each from 0 to 1',
    );
  }
  return fractions;
};

const probeOf = (text: string): Probe => {
  const [first, ...sides] = text.split(':');
  if (!/^\s*\p{L}/u.test(first)) {
    const [x, y] = fractionsOf([first, ...sides], 2);
    return {x, y};
  }
  const reads = oneOf('box’s reading', BOX_READS)(first);
  const [left, top, right, bottom] = fractionsOf(sides, 4);
  if (left > right || top > bottom) {
    throw new Error('A box has LEFT before RIGHT, and TOP before BOTTOM');
  }
  return {reads, left, top, right, bottom};
};

const imageNumberOf = (text: string): number => {
  const number = parseNumber(text);
  if (!Number.isInteger(number) || number < 1) {
    throw new Error('An image’s number is a whole number from 1');
  }
  return number;
};

const projectNameOf = (name: string): string =>
  checked(projectSchema(), {...blankProject(FACTORY_RADIOMETRY), name}).name;

/** Reads the command line. Relative paths start at `folder`. */
export const parseReplayOptions = (
  args: string[],
  folder: string,
): ReplayOptions => {
  const {values, positionals} = split(args);
  const read = <Value>(name: string, parse: (text: string) => Value) => {
    const text = values[name];
    try {
      return text === undefined ? undefined : parse(text);
    } catch (error) {
      throw new Error(`--${name} "${text}": ${messageOf(error)}`);
    }
  };
  const locate = (file: string) => path.resolve(folder, file);

  const outDir = read('out', locate);
  if (!outDir) {
    throw new Error('--out is required');
  }
  const radiometry = mapValues(RADIOMETRY_QUANTITIES, (quantity, key) =>
    read(RADIOMETRY_OPTIONS[key as keyof Radiometry], text =>
      checked(quantitySchema(quantity, 'C'), text),
    ),
  );
  const dataDir = read('data', locate);
  // A stored project may have a blank name, though no new one can.
  const projectName = read('project', name =>
    dataDir && isBlank(name) ? '' : projectNameOf(name),
  );
  const adjust = read('adjust', imageNumberOf);
  if (adjust && (!dataDir || positionals.length > 0)) {
    throw new Error('--adjust needs --data, and takes no files');
  }
  return {
    outDir,
    dataDir,
    adjust,
    points: pickBy(fieldsFor(POINT_NAMES, '', name => read(name, probeOf))),
    palette: read('palette', oneOf('palette', PALETTE_NAMES)),
    projectName: projectName ?? 'Replay',
    edition: read('edition', oneOf('edition', EDITIONS)) ?? 'demo',
    radiometry: pickBy(radiometry, value => value !== undefined),
    files: positionals.map(name => ({name, path: locate(name)})),
  };
};
