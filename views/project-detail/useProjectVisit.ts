import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsMounted} from '../../helpers/useIsMounted';
import {leaveProject, setForeground} from '../../store/cameraActions';
import {useStoreDispatch} from '../../store/hooks';

/**
 * The camera and the live screen's choices belong to the visit to a project,
 * so that going back to add a note costs no reconnect.
 */
export const useProjectVisit = (): void => {
  const dispatch = useStoreDispatch();
  const isMounted = useIsMounted();
  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      dispatch(setForeground(state !== 'background')),
    );
    // StrictMode cleans an effect up and runs it again at once. Only a screen that
    // is still unmounted a moment later has closed.
    const leaveIfClosed = () => isMounted.current || dispatch(leaveProject());
    return () => {
      listener.remove();
      void Promise.resolve().then(leaveIfClosed);
    };
  }, [dispatch, isMounted]);
};
