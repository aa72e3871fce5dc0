import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Dialog, Portal, Text} from 'react-native-paper';
import {Action} from '../../components/Action';
import {Muted} from '../../components/Muted';
import {strings as shared} from '../../components/strings';
import {useShieldedLayer} from '../../helpers/tapShield';
import {GUTTER, TOUCH} from '../../helpers/theme';
import {MonthGrid} from './MonthGrid';
import {Stepper} from './Stepper';
import {strings} from './strings';

const PADDING = 4;
const WIDTH = 7 * TOUCH + 2 * PADDING;

interface DatePickerProps {
  label: string;
  /** yyyy-mm-dd */
  day: string;
  /** With the day that was picked, if one was. */
  onClose: (day?: string) => void;
}

/** Another month or year moves the date with it, so what is on show is what is set. */
export const DatePicker: FC<DatePickerProps> = ({label, day, onClose}) => {
  // Steps count from the tapped day, so that the 31st outlasts a shorter month.
  const [tapped, setTapped] = useState(() => parseISO(day));
  const [monthsOn, setMonthsOn] = useState(0);
  const picked = addMonths(tapped, monthsOn);
  const {width, height} = useWindowDimensions();
  const size = {width: Math.min(WIDTH, width), maxHeight: height * 0.9};
  useShieldedLayer();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={() => onClose()} style={[styles.dialog, size]}>
        <ScrollView style={styles.scroll}>
          <View style={styles.heading}>
            <Muted>{label}</Muted>
            <Text variant="titleLarge" role="heading" aria-live="polite">
              {format(picked, 'EEE, d MMM yyyy')}
            </Text>
          </View>
          <View style={styles.steppers}>
            <Stepper
              unit="month"
              text={format(picked, 'MMM')}
              onStep={step => setMonthsOn(months => months + step)}
            />
            <Stepper
              unit="year"
              text={format(picked, 'yyyy')}
              onStep={step => setMonthsOn(months => months + 12 * step)}
            />
          </View>
          <MonthGrid
            picked={picked}
            onPick={date => {
              setTapped(date);
              setMonthsOn(0);
            }}
          />
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Action kind="text" label={shared.cancel} onPress={() => onClose()} />
          <Action
            kind="text"
            label={strings.pickDate}
            onPress={() => onClose(formatISO(picked, {representation: 'date'}))}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    paddingHorizontal: PADDING,
  },
  scroll: {flexGrow: 0, marginTop: GUTTER},
  heading: {paddingHorizontal: GUTTER, paddingBottom: 8},
  steppers: {flexDirection: 'row'},
  actions: {flexWrap: 'wrap', paddingBottom: 8, paddingHorizontal: 8},
});
