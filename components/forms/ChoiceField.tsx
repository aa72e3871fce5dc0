import {useField} from 'formik';
import {memo} from 'react';
import type {FC} from 'react';
import type {Option} from '../Segments';
import {Chips} from './Chips';
import {FieldFrame} from './FieldFrame';

interface ChoiceFieldProps {
  name: string;
  label: string;
  options: Option<string | boolean>[];
}

/** Chips are slow to render, and a keystroke renders every field of its form. */
const SteadyChips = memo(Chips<string | boolean>);

export const ChoiceField: FC<ChoiceFieldProps> = ({name, label, options}) => {
  const [{value}, , {setValue}] = useField<string | boolean>(name);
  return (
    <FieldFrame label={label}>
      <SteadyChips options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
};
