import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {TOUCH} from '../helpers/theme';
import {strings} from './strings';
import {useNotice} from './useNotice';

/** News floats, and goes by itself. A problem stays, so it takes room of its own and covers nothing. */
export const Toast: FC = () => {
  const {notice, dismiss} = useNotice();
  return (
    notice && (
      <Snackbar
        key={notice.text}
        visible
        duration={Infinity}
        action={
          notice.problem
            ? {label: strings.dismiss, contentStyle: styles.dismiss}
            : undefined
        }
        onDismiss={dismiss}
        pointerEvents={notice.problem ? 'auto' : 'none'}
        wrapperStyle={[styles.wrapper, notice.problem && styles.inFlow]}>
        {notice.text}
      </Snackbar>
    )
  );
};

const styles = StyleSheet.create({
  // The page is already clear of the system's bars.
  wrapper: {paddingBottom: 0, paddingHorizontal: 0},
  inFlow: {position: 'relative'},
  dismiss: {minHeight: TOUCH},
});
