import {useEffect} from 'react';
import {useInFront} from '../../helpers/navigation';
import {useServices, useStoreSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/settings';

/** Connects the camera if need be, keeps it told of auto-NUC, and the screen on. */
export const useLiveCamera = (): void => {
  const {host, session} = useServices();
  const {autoNuc} = useStoreSelector(selectPreferences);
  const inFront = useInFront();

  useEffect(() => session.configure({autoNuc}), [session, autoNuc]);
  useEffect(() => {
    if (session.state.phase === 'closed') {
      session.connect();
    }
  }, [session]);
  useEffect(() => (inFront ? host.keepAwake() : undefined), [host, inFront]);
};
