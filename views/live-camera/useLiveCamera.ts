import {useEffect} from 'react';
import {useInFront} from '../../helpers/navigation';
import {useServices, useStoreSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/settings';

/** Connects the camera if need be, and keeps its frames coming and the screen on while in front. */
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
  useEffect(() => {
    session.setWatched(inFront);
    return () => session.setWatched(false);
  }, [session, inFront]);
  useEffect(() => (inFront ? host.keepAwake() : undefined), [host, inFront]);
};
