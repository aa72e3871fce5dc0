import {formatISO} from 'date-fns/formatISO';
import {isMatch} from 'date-fns/isMatch';
import mapValues from 'lodash-es/mapValues';
import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Radiometry} from '../thermal/radiometry';
import {radiometrySchema} from '../thermal/radiometry';
import type {Unit} from '../thermal/units';
import {oneLine} from './oneLine';
import type {ProjectFields} from './project';
import {INSPECTION_TYPES, TEXT_FIELD_LABELS} from './project';
import {lineSchema, tagsSchema, textSchema} from './textSchema';

/** Every other field is one line. */
export const takesParagraphs = (field: string): boolean =>
  ['siteAddress', 'customerContact', 'conclusion'].includes(field);

/** A stored name may hold line breaks, or nothing that can be seen. */
export const shownName = (storedName: string): string =>
  oneLine(storedName) || 'Unnamed project';

const conclusion = textSchema(TEXT_FIELD_LABELS.conclusion, 2000);
export const conclusionSchema: ObjectSchema<{conclusion: string}> = object({
  conclusion,
});

/** Guards the editor and storage. `unit` is that of typed text and messages. */
export const projectSchema = (unit: Unit = 'C'): ObjectSchema<ProjectFields> =>
  object({
    name: lineSchema('Project name', 80).required('Project name is required'),
    ...mapValues(TEXT_FIELD_LABELS, (label, field) =>
      takesParagraphs(field)
        ? textSchema(label, 200).trim()
        : lineSchema(label, 200),
    ),
    conclusion,
    inspectionType: string().oneOf(INSPECTION_TYPES).required(),
    inspectionDate: string()
      .required('Inspection date is required')
      .test(
        'date',
        'Inspection date must be a real date',
        date => /^\d{4}-\d\d-\d\d$/.test(date) && isMatch(date, 'yyyy-MM-dd'),
      ),
    defaultRadiometry: radiometrySchema(unit),
    tags: tagsSchema,
  });

/** The fields of a new project, dated today. */
export const blankProject = (defaultRadiometry: Radiometry): ProjectFields => ({
  name: '',
  ...mapValues(TEXT_FIELD_LABELS, () => ''),
  inspectionType: 'other',
  inspectionDate: formatISO(new Date(), {representation: 'date'}),
  defaultRadiometry,
  tags: [],
});
