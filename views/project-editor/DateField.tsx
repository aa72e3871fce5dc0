import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useField} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Action} from '../../components/Action';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {formatDay} from '../../core/model/facts';
import {GUTTER} from '../../helpers/theme';
import {MonthGrid} from './MonthGrid';
import {Stepper} from './Stepper';

/** Unfolds into a calendar. Another month or year moves the date with it, so what is on show is what is set. */
export const DateField: FC<{name: string; label: string}> = ({name, label}) => {
  const [{value}, {error}, {setValue}] = useField<string>(name);
  const [unfoldedOn, setUnfoldedOn] = useState<Date | null>(null);
  const picked = parseISO(value);
  const pick = (date: Date) =>
    setValue(formatISO(date, {representation: 'date'}));
  // Steps count from the tapped day, so that the 31st outlasts a shorter month.
  const step = (from: Date, months: number) =>
    pick(addMonths(from, differenceInCalendarMonths(picked, from) + months));
  const tapDay = (date: Date) => {
    setUnfoldedOn(date);
    void pick(date);
  };
  const toggle = () => {
    Keyboard.dismiss();
    setUnfoldedOn(unfoldedOn ? null : picked);
  };

  return (
    <FieldFrame label={label} error={error}>
      <Action
        icon={unfoldedOn ? 'chevron-up' : 'calendar'}
        label={formatDay(value)}
        accessibilityLabel={`${label}, ${formatDay(value)}`}
        onPress={toggle}
      />
      {unfoldedOn && (
        <View testID="calendar" style={styles.calendar}>
          <View style={styles.steppers}>
            <Stepper
              unit="month"
              text={formatDay(value, 'MMM')}
              onStep={by => step(unfoldedOn, by)}
            />
            <Stepper
              unit="year"
              text={formatDay(value, 'yyyy')}
              onStep={by => step(unfoldedOn, 12 * by)}
            />
          </View>
          <MonthGrid picked={picked} onPick={tapDay} />
        </View>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // Seven days of 48 dp need the page's margins too.
  calendar: {marginHorizontal: 4 - GUTTER},
  steppers: {flexDirection: 'row'},
});
