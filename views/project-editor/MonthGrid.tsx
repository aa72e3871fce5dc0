import {format} from 'date-fns/format';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {getISODay} from 'date-fns/getISODay';
import {isSameDay} from 'date-fns/isSameDay';
import {isToday} from 'date-fns/isToday';
import {setDate} from 'date-fns/setDate';
import times from 'lodash-es/times';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {Muted} from '../../components/Muted';
import {CHROME_TEXT_SCALE, RADIUS, TOUCH, useRoles} from '../../helpers/theme';
import {strings} from './strings';

interface MonthGridProps {
  picked: Date;
  onPick: (date: Date) => void;
}

const Day: FC<MonthGridProps & {date: Date}> = ({date, picked, onPick}) => {
  const {action, onAction, text} = useRoles();
  const isPicked = isSameDay(date, picked);
  return (
    <TouchableRipple
      role="button"
      aria-label={format(date, 'EEEE d MMMM yyyy')}
      aria-selected={isPicked}
      onPress={() => onPick(date)}
      style={[
        styles.day,
        isToday(date) && [styles.today, {borderColor: action}],
        isPicked && {backgroundColor: action},
      ]}>
      <Text
        variant="bodyLarge"
        maxFontSizeMultiplier={CHROME_TEXT_SCALE}
        style={{color: isPicked ? onAction : text}}>
        {date.getDate()}
      </Text>
    </TouchableRipple>
  );
};

/** The days of the picked date's month, in weeks from Monday. */
export const MonthGrid: FC<MonthGridProps> = ({picked, onPick}) => {
  const firstColumn = getISODay(setDate(picked, 1)) - 1;
  const weeks = Math.ceil((firstColumn + getDaysInMonth(picked)) / 7);
  const cell = (week: number, column: number) => {
    const day = week * 7 + column - firstColumn + 1;
    return (
      <View key={column} style={styles.cell}>
        {day >= 1 && day <= getDaysInMonth(picked) && (
          <Day date={setDate(picked, day)} picked={picked} onPick={onPick} />
        )}
      </View>
    );
  };
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {strings.weekdays.map(weekday => (
          <Muted
            key={weekday}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            style={styles.weekday}>
            {weekday}
          </Muted>
        ))}
      </View>
      {times(weeks, week => (
        <View key={week} style={styles.week}>
          {times(7, column => cell(week, column))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: 4, textAlign: 'center'},
  cell: {flex: 1, height: TOUCH},
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  today: {borderWidth: 1},
});
