import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useRoles} from '../../helpers/theme';
import {Muted} from '../Muted';

interface FieldFrameProps {
  label: string;
  required?: boolean;
  error?: string;
  children: ReactNode;
}

/** The label above a field, and its error below. */
export const FieldFrame: FC<FieldFrameProps> = ({
  label,
  required,
  error,
  children,
}) => {
  const problem = {color: useRoles().error};
  return (
    <View style={styles.frame}>
      <Muted>
        {label}
        {required && <Text style={problem}> *</Text>}
      </Muted>
      {children}
      {error ? (
        <Text
          variant="bodyMedium"
          role="alert"
          aria-live="polite"
          style={problem}>
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({frame: {gap: 4}});
