import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useField} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
} from 'react-native-paper-dates';
import {Action} from '../../components/Action';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {formatDay} from '../../core/inspection/facts';
import {strings} from './strings';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

export const DateField: FC<{name: string; label: string}> = ({name, label}) => {
  const [{value}, {error}, {setValue}] = useField<string>(name);
  const [picking, setPicking] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <Action
        icon="calendar"
        label={formatDay(value)}
        accessibilityLabel={`${label}, ${formatDay(value)}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label={label}
          saveLabel={strings.pickDate}
          startWeekOnMonday
          date={parseISO(value)}
          onDismiss={() => setPicking(false)}
          onConfirm={({date}) => {
            setPicking(false);
            if (date) {
              void setValue(formatISO(date, {representation: 'date'}));
            }
          }}
        />
      )}
    </FieldFrame>
  );
};
