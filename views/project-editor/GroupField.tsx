import type {FC} from 'react';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {TextField} from '../../components/forms/TextField';
import type {GroupedField} from '../../core/model/project';
import {
  FIELD_LABELS,
  INSPECTION_TYPE_LABELS,
  INSPECTION_TYPES,
} from '../../core/model/project';
import {takesParagraphs} from '../../core/model/projectSchema';
import {DateField} from './DateField';

const TYPE_OPTIONS = INSPECTION_TYPES.map(value => ({
  value,
  label: INSPECTION_TYPE_LABELS[value],
}));

/** The right control for one field of the five groups. */
export const GroupField: FC<{field: GroupedField}> = ({field}) => {
  const props = {name: field, label: FIELD_LABELS[field]};
  switch (field) {
    case 'inspectionType':
      return <ChoiceField {...props} options={TYPE_OPTIONS} />;
    case 'inspectionDate':
      return <DateField {...props} />;
    default:
      return <TextField {...props} paragraphs={takesParagraphs(field)} />;
  }
};
