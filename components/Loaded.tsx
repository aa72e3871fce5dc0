import type {ReactNode} from 'react';
import type {RecordsError} from '../store/records';
import {Action} from './Action';
import {Message} from './Message';
import {RescueAction} from './RescueAction';
import {Spinner} from './Spinner';
import {strings} from './strings';

export interface Query<Data> {
  data?: Data;
  error?: RecordsError;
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
  if (query.error) {
    return (
      <Message
        icon="alert-circle-outline"
        title={strings.loadFailed}
        detail={query.error.message}>
        <Action label={strings.retry} onPress={query.refetch} />
        {query.error.isDatabaseFailure && <RescueAction />}
      </Message>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
};
