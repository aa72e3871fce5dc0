import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {GUTTER, useRoles} from '../helpers/theme';
import {Muted} from './Muted';

interface RowProps {
  title: string;
  /** Blank lines are left out. */
  lines?: string[];
  /** Shows each text in full, instead of its first two lines. */
  uncut?: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Beside the row, and pressed on its own. */
  trailing?: ReactNode;
}

/** A list entry that opens something. */
export const Row: FC<RowProps> = ({
  title,
  lines = [],
  uncut,
  onPress,
  leading,
  trailing,
}) => {
  const shown = lines.filter(Boolean);
  const numberOfLines = uncut ? undefined : 2;
  return (
    <View style={[styles.row, {borderColor: useRoles().hairline}]}>
      <TouchableRipple
        role="button"
        aria-label={[title, ...shown].join(', ')}
        onPress={onPress}
        style={styles.grow}>
        <View style={styles.inner}>
          {leading}
          <View style={styles.grow}>
            <Text variant="titleMedium" numberOfLines={numberOfLines}>
              {title}
            </Text>
            {shown.map((line, index) => (
              <Muted key={index} numberOfLines={numberOfLines}>
                {line}
              </Muted>
            ))}
          </View>
        </View>
      </TouchableRipple>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1},
  grow: {flex: 1},
  inner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    gap: GUTTER,
  },
});
