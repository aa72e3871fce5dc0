import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from 'react-native-paper';
import {RADIUS, useRoles} from '../../helpers/theme';
import type {Option} from '../Segments';

interface ChipsProps<Value> {
  options: Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
}

/** One chip for each option, with a tick on the chosen one. */
export const Chips = <Value,>({
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode => {
  const {chosen, raised, text} = useRoles();
  return (
    <View style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.label}
          accessibilityLabel={option.label}
          selected={option.value === value}
          selectedColor={text}
          onPress={() => onChange(option.value)}
          style={[
            styles.chip,
            {backgroundColor: option.value === value ? chosen : raised},
          ]}
          textStyle={styles.text}>
          {option.label}
        </Chip>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4},
  chip: {borderRadius: RADIUS, maxWidth: '100%'},
  text: {marginVertical: 14, minWidth: 20},
});
