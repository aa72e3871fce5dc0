import {useEffect} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useInFront} from '../helpers/navigation';
import {TOUCH} from '../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import type {Notice} from '../store/notice';
import {noticeDismissed, selectNotice} from '../store/notice';
import {strings} from './strings';

const NEWS_MS = 2500;
const READING_MS = 1000;

/** News goes by itself. A problem stays until it is dismissed or its screen is left. */
const Bar: FC<Notice> = ({id, text, problem}) => {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    const shownAt = Date.now();
    return () => {
      // A problem that there was no time to read goes on to the next screen.
      if (!problem || Date.now() - shownAt > READING_MS) {
        dispatch(noticeDismissed(id));
      }
    };
  }, [dispatch, id, problem]);

  return (
    <Snackbar
      visible
      duration={problem ? Infinity : NEWS_MS}
      action={
        problem
          ? {label: strings.dismiss, contentStyle: styles.dismiss}
          : undefined
      }
      onDismiss={() => dispatch(noticeDismissed(id))}
      pointerEvents={problem ? 'auto' : 'none'}
      wrapperStyle={styles.wrapper}>
      {text}
    </Snackbar>
  );
};

export const Toast: FC = () => {
  const notice = useStoreSelector(selectNotice);
  return useInFront() && notice && <Bar key={notice.id} {...notice} />;
};

const styles = StyleSheet.create({
  // The page is already clear of the system's bars.
  wrapper: {paddingBottom: 0, paddingHorizontal: 0},
  dismiss: {minHeight: TOUCH},
});
