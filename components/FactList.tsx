import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {Fact} from '../core/model/facts';
import {Group} from './Group';
import {Muted} from './Muted';

interface FactListProps {
  title: string;
  facts: Fact[];
}

export const FactList: FC<FactListProps> = ({title, facts}) =>
  facts.length > 0 && (
    <Group title={title}>
      {facts.map(({label, value}) => (
        <View key={label} accessible style={styles.fact}>
          <Muted style={styles.label}>{label}</Muted>
          <Text variant="bodyMedium" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Group>
  );

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: 12},
  label: {flex: 5},
  value: {flex: 6, minWidth: 0},
});
