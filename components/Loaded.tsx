import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useRoles} from '../helpers/theme';
import {Action} from './Action';
import {Message} from './Message';
import {strings} from './strings';

export interface Query<Data> {
  data?: Data;
  error?: {message?: string};
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is on its way, or why it is not. */
export const Loaded = <Data,>({
  query,
  children,
}: LoadedProps<Data>): ReactNode => {
  const {muted} = useRoles();
  if (query.error) {
    return (
      <Message
        icon="alert-circle-outline"
        title={strings.loadFailed}
        detail={query.error.message}>
        <Action label={strings.retry} onPress={query.refetch} />
      </Message>
    );
  }
  return query.data === undefined ? (
    <ActivityIndicator
      aria-label={strings.loading}
      color={muted}
      style={styles.spinner}
    />
  ) : (
    children(query.data)
  );
};

const styles = StyleSheet.create({spinner: {flex: 1, padding: 24}});
