import {useEffect} from 'react';
import {AppState} from 'react-native';
import {leaveProject, setForeground} from '../../store/cameraActions';
import {useStoreDispatch} from '../../store/hooks';

/**
 * The camera and the live screen's choices belong to the visit to a project,
 * so that going back to add a note costs no reconnect.
 */
export const useProjectVisit = (): void => {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      dispatch(setForeground(state !== 'background')),
    );
    return () => {
      listener.remove();
      dispatch(leaveProject());
    };
  }, [dispatch]);
};
