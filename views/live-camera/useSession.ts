import {useSyncExternalStore} from 'react';
import type {CameraSession} from '../../core/camera/session/session';
import {useServices} from '../../store/hooks';

/** A part of the session. The component renders again only when that part changes. */
export const useSession = <Part>(
  select: (session: CameraSession) => Part,
): Part => {
  const {session} = useServices();
  return useSyncExternalStore(session.subscribe, () => select(session));
};
