import {useField} from 'formik';
import type {FC} from 'react';
import type {Option} from '../Segments';
import {Choices} from './Choices';
import {FieldFrame} from './FieldFrame';

interface ChoiceFieldProps {
  name: string;
  label: string;
  options: Option<string | boolean>[];
}

export const ChoiceField: FC<ChoiceFieldProps> = ({name, label, options}) => {
  const [{value}, , {setValue}] = useField<string | boolean>(name);
  return (
    <FieldFrame label={label}>
      <Choices options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
};
