import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'react-native-paper';
import type {ButtonProps} from 'react-native-paper';
import {TOUCH} from '../helpers/theme';

interface ActionProps extends Omit<ButtonProps, 'children' | 'mode'> {
  label: string;
  kind?: 'contained' | 'outlined' | 'text';
}

/** A button that is large enough for a gloved thumb. */
export const Action: FC<ActionProps> = ({
  label,
  kind = 'outlined',
  ...rest
}) => (
  <Button
    mode={kind}
    accessibilityLabel={label}
    contentStyle={kind === 'outlined' ? styles.outlined : styles.content}
    labelStyle={styles.label}
    {...rest}>
    {label}
  </Button>
);

const styles = StyleSheet.create({
  content: {minHeight: TOUCH + 2},
  // Its border makes up the difference.
  outlined: {minHeight: TOUCH},
  label: {fontSize: 15},
});
