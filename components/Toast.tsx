import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useInFront} from '../helpers/navigation';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import {noticeDismissed, selectNotice} from '../store/notice';
import {strings} from './strings';

const NEWS_MS = 2500;

/** News goes by itself. A problem stays until it is dismissed. */
export const Toast: FC = () => {
  const dispatch = useStoreDispatch();
  const {serial, text, problem} = useStoreSelector(selectNotice);
  const inFront = useInFront();
  return (
    inFront &&
    text !== null && (
      <Snackbar
        key={serial}
        visible
        duration={problem ? Infinity : NEWS_MS}
        action={
          problem
            ? {label: strings.dismiss, contentStyle: styles.dismiss}
            : undefined
        }
        onDismiss={() => dispatch(noticeDismissed())}
        wrapperStyle={styles.wrapper}>
        {text}
      </Snackbar>
    )
  );
};

const styles = StyleSheet.create({
  // The page is already clear of the system's bars.
  wrapper: {paddingBottom: 0, paddingHorizontal: 0},
  dismiss: {minHeight: 48},
});
