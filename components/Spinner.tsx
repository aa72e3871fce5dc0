import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useRoles} from '../helpers/theme';
import {strings} from './strings';

export const Spinner: FC = () => (
  <ActivityIndicator
    aria-label={strings.loading}
    color={useRoles().muted}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({spinner: {flex: 1, padding: 24}});
