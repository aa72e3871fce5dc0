import {useField} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {Action} from '../../components/Action';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {formatDay} from '../../core/model/facts';
import {DatePicker} from './DatePicker';

export const DateField: FC<{name: string; label: string}> = ({name, label}) => {
  const [{value}, {error}, {setValue}] = useField<string>(name);
  const [picking, setPicking] = useState(false);
  const close = (day = value) => {
    setPicking(false);
    void setValue(day);
  };
  return (
    <FieldFrame label={label} error={error}>
      <Action
        icon="calendar"
        label={formatDay(value)}
        accessibilityLabel={`${label}, ${formatDay(value)}`}
        onPress={() => setPicking(true)}
      />
      {picking && <DatePicker label={label} day={value} onClose={close} />}
    </FieldFrame>
  );
};
