import {useMemo} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useInFront} from '../helpers/navigation';
import {TOUCH} from '../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import type {Notice} from '../store/notice';
import {noticeDismissed, selectNotice} from '../store/notice';
import {strings} from './strings';

const Bar: FC<Notice> = ({text, problem, until}) => {
  const dispatch = useStoreDispatch();
  // A notice that began on another screen has only the rest of its time.
  const duration = useMemo(() => Math.max(until - Date.now(), 0), [until]);
  return (
    <Snackbar
      visible
      duration={duration}
      action={
        problem
          ? {label: strings.dismiss, contentStyle: styles.dismiss}
          : undefined
      }
      onDismiss={() => dispatch(noticeDismissed)}
      pointerEvents={problem ? 'auto' : 'none'}
      wrapperStyle={styles.wrapper}>
      {text}
    </Snackbar>
  );
};

export const Toast: FC = () => {
  const notice = useStoreSelector(selectNotice);
  return useInFront() && notice && <Bar key={notice.until} {...notice} />;
};

const styles = StyleSheet.create({
  // The page is already clear of the system's bars.
  wrapper: {paddingBottom: 0, paddingHorizontal: 0},
  dismiss: {minHeight: TOUCH},
});
