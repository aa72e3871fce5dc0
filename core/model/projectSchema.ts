import {formatISO} from 'date-fns/formatISO';
import {isMatch} from 'date-fns/isMatch';
import mapValues from 'lodash-es/mapValues';
import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Radiometry} from '../thermal/radiometry';
import {radiometrySchema} from '../thermal/radiometry';
import type {Unit} from '../thermal/units';
import type {ProjectFields} from './project';
import {INSPECTION_TYPES, TEXT_FIELD_LABELS} from './project';
import {tagsSchema, textSchema} from './textSchema';

/** Guards the editor and storage. `unit` is that of typed text and messages. */
export const projectSchema = (unit: Unit = 'C'): ObjectSchema<ProjectFields> =>
  object({
    name: textSchema('Project name', 80)
      .trim()
      .required('Project name is required'),
    ...mapValues(TEXT_FIELD_LABELS, label => textSchema(label, 200).trim()),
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
  inspectionType: 'electrical',
  inspectionDate: formatISO(new Date(), {representation: 'date'}),
  defaultRadiometry,
  tags: [],
});
