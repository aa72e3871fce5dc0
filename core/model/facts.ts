// What the app, the viewer and the report say of a project and of an image.
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import uniq from 'lodash-es/uniq';
import upperFirst from 'lodash-es/upperFirst';
import {MODE_LABELS} from '../thermal/modes';
import {PALETTES} from '../thermal/palettes';
import {formatQuantity} from '../thermal/quantity';
import type {Radiometry} from '../thermal/radiometry';
import {RADIOMETRY_KEYS, RADIOMETRY_QUANTITIES} from '../thermal/radiometry';
import {READING_LABELS} from '../thermal/readings';
import type {Unit} from '../thermal/units';
import {formatDegrees, formatRoughLength, unitSign} from '../thermal/units';
import type {Adjustment} from './adjustments';
import type {PathField, ThermalImage} from './image';
import type {GroupedField, ProjectFields} from './project';
import {FIELD_LABELS, INSPECTION_TYPE_LABELS} from './project';

export interface Fact {
  label: string;
  value: string;
}

/** The day written in an ISO date or time, wherever it is read: "6 Jan 2027". */
export const formatDay = (iso: string, pattern = 'd MMM yyyy'): string =>
  format(parseISO(iso.slice(0, 10)), pattern);

/** The site's own clock, wherever it is read: "6 Jan 2027, 14:05". */
export const formatSiteClock = (iso: string): string =>
  `${formatDay(iso)}, ${iso.slice(11, 16)}`;

/** The site's clock to the second: "6 Jan 2027, 14:05:09". */
export const formatSiteSecond = (iso: string): string =>
  `${formatDay(iso)}, ${iso.slice(11, 19)}`;

/** The site's clock with its offset: "6 Jan 2027, 14:05:09 (UTC+01:00)". */
export const formatSiteTime = (iso: string): string =>
  `${formatSiteSecond(iso)} (UTC${/[+-]\d\d:\d\d$/.exec(iso)?.[0] ?? '+00:00'})`;

type DescribedProject = {[Field in GroupedField]: ProjectFields[Field] | null};

const fieldText = (project: DescribedProject, field: GroupedField): string => {
  if (field === 'inspectionType') {
    return INSPECTION_TYPE_LABELS[project[field]!];
  }
  const value = project[field]!;
  return field === 'inspectionDate' ? formatDay(value) : value;
};

/** The given fields of a project, as far as they are filled in. */
export const projectFacts = (
  project: DescribedProject,
  fields = Object.keys(FIELD_LABELS) as GroupedField[],
): Fact[] =>
  fields
    .filter(key => project[key])
    .map(key => ({label: FIELD_LABELS[key], value: fieldText(project, key)}));

export const radiometryFacts = (radiometry: Radiometry, unit: Unit): Fact[] =>
  RADIOMETRY_KEYS.map(key => ({
    label: RADIOMETRY_QUANTITIES[key].label,
    value: formatQuantity(RADIOMETRY_QUANTITIES[key], radiometry[key], unit),
  }));

/** Each value's span over some images: "emissivity 0.65 to 0.95, reflected temperature 20 °C, …". */
export const describeRadiometries = (all: Radiometry[], unit: Unit): string =>
  RADIOMETRY_KEYS.map(key => {
    const quantity = RADIOMETRY_QUANTITIES[key];
    const values = all.map(radiometry => radiometry[key]);
    const ends = [Math.min(...values), Math.max(...values)].map(value =>
      formatQuantity(quantity, value, unit),
    );
    return `${quantity.label.toLowerCase()} ${uniq(ends).join(' to ')}`;
  }).join(', ');

/** What a stored image and an exported one have in common. */
type DescribedImage = Omit<
  ThermalImage,
  PathField | 'quarterTurns' | 'gridNotes' | 'asCaptured'
>;

const formatPosition = (
  {lat, lon, gpsAccuracyM}: DescribedImage,
  unit: Unit,
): string => {
  if (lat === null || lon === null) {
    return '';
  }
  const place = `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  return gpsAccuracyM === null
    ? place
    : `${place} (±${formatRoughLength(gpsAccuracyM, unit)})`;
};

/** When, where and with what an image was taken, as far as that was recorded. */
export const captureFacts = (image: DescribedImage, unit: Unit): Fact[] => {
  const low = formatDegrees(image.scaleLowC, unit);
  const high = formatDegrees(image.scaleHighC, unit);
  const serial = image.cameraSerial && `, serial ${image.cameraSerial}`;
  return [
    {label: 'Captured', value: formatSiteTime(image.capturedAt)},
    {label: 'Camera', value: image.cameraModel + serial},
    {
      label: 'Picture',
      value: `${MODE_LABELS[image.mode]}, ${PALETTES[image.palette].label}, ${image.gridWidth} × ${image.gridHeight}`,
    },
    {
      label: 'Scale',
      value: `${image.scaleMode.toUpperCase()}, ${low} to ${high} ${unitSign(unit)}`,
    },
    {
      label: 'Last NUC',
      value: image.nucAtCapture ? formatSiteTime(image.nucAtCapture) : '',
    },
    {label: 'GPS', value: formatPosition(image, unit)},
  ].filter(({value}) => value);
};

const ADJUSTMENT_WORDS: Record<Adjustment, string> = {
  radiometry: 'radiometry',
  spot: READING_LABELS.spot,
  reference: READING_LABELS.reference,
  turn: 'rotation',
  scale: 'scale',
  palette: 'palette',
  mode: 'image mode',
};

/** When and how an image was adjusted, and the radiometry that differed at the shutter. */
export const adjustmentFacts = (
  image: Radiometry & Pick<ThermalImage, 'adjustedAt'>,
  captured: Radiometry,
  unit: Unit,
  adjustments: Adjustment[],
): Fact[] =>
  [
    {
      label: 'Adjusted',
      value: image.adjustedAt ? formatSiteTime(image.adjustedAt) : '',
    },
    {
      label: 'Changed',
      value: upperFirst(
        adjustments.map(name => ADJUSTMENT_WORDS[name]).join(', '),
      ),
    },
    ...radiometryFacts(captured, unit)
      .filter(
        (_, i) => image[RADIOMETRY_KEYS[i]] !== captured[RADIOMETRY_KEYS[i]],
      )
      .map(({label, value}) => ({label: `${label} at capture`, value})),
  ].filter(({value}) => value);
