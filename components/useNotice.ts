import {useEffect} from 'react';
import {useInFront} from '../helpers/navigation';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import type {Notice} from '../store/notice';
import {noticeDismissed, selectNotice} from '../store/notice';

const NEWS_MS = 2500;
const READING_MS = 1000;
/** News that was up for less than this was never drawn. */
const GLIMPSE_MS = 30;

/**
 * The notice that this screen should show. News goes by itself. A problem stays
 * until it is dismissed or its screen is left.
 */
export const useNotice = (): {notice: Notice | null; dismiss(): void} => {
  const dispatch = useStoreDispatch();
  const raised = useStoreSelector(selectNotice);
  const notice = useInFront() ? raised : null;

  useEffect(() => {
    if (!notice) {
      return;
    }
    const shownAt = Date.now();
    const dismiss = () => dispatch(noticeDismissed(notice.id));
    const timer = notice.problem ? undefined : setTimeout(dismiss, NEWS_MS);
    return () => {
      clearTimeout(timer);
      // A problem that there was no time to read goes on to the next screen.
      if (Date.now() - shownAt > (notice.problem ? READING_MS : GLIMPSE_MS)) {
        dismiss();
      }
    };
  }, [dispatch, notice]);

  return {
    notice,
    dismiss: () => notice && dispatch(noticeDismissed(notice.id)),
  };
};
