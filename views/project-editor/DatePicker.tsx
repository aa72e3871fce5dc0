import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect} from 'react';
import type {FC} from 'react';
import {BackHandler} from 'react-native';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
} from 'react-native-paper-dates';
import {useShieldedLayer} from '../../helpers/tapShield';
import {strings} from './strings';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

interface DatePickerProps {
  label: string;
  /** yyyy-mm-dd */
  day: string;
  /** With the day that was picked, if one was. */
  onClose: (day?: string) => void;
}

export const DatePicker: FC<DatePickerProps> = ({label, day, onClose}) => {
  useShieldedLayer();
  useEffect(
    () =>
      BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      }).remove,
    [onClose],
  );
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      label={label}
      saveLabel={strings.pickDate}
      startWeekOnMonday
      // Its text field would turn 31/02 into 3 March without a word.
      allowEditing={false}
      date={parseISO(day)}
      onDismiss={() => onClose()}
      onConfirm={({date}) =>
        onClose(date && formatISO(date, {representation: 'date'}))
      }
    />
  );
};
