import {useField} from 'formik';
import {memo} from 'react';
import type {FC} from 'react';
import type {Option} from '../Segments';
import {Choices} from './Choices';
import {FieldFrame} from './FieldFrame';

interface ChoiceFieldProps {
  name: string;
  label: string;
  options: Option<string | boolean>[];
}

/** Chips are slow to render, and a keystroke renders every field of its form. */
const SteadyChoices = memo(Choices<string | boolean>);

export const ChoiceField: FC<ChoiceFieldProps> = ({name, label, options}) => {
  const [{value}, , {setValue}] = useField<string | boolean>(name);
  return (
    <FieldFrame label={label}>
      <SteadyChoices options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
};
