import {useMemo, useSyncExternalStore} from 'react';
import type {Frame} from '../../core/camera/camera';
import type {CameraSession} from '../../core/camera/session/session';
import type {ImageMode} from '../../core/thermal/modes';
import type {Readings} from '../../core/thermal/readings';
import {toReadings} from '../../core/thermal/readings';
import {useServices, useStoreSelector} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {selectLimits} from '../../store/settings';

/** A part of the session. The component renders again only when that part changes. */
export const useSession = <Part>(
  select: (session: CameraSession) => Part,
): Part => {
  const {session} = useServices();
  return useSyncExternalStore(session.subscribe, () => select(session));
};

const liveFrame = ({state, frame}: CameraSession): Frame | null =>
  state.phase === 'live' ? frame : null;

/** Null unless the picture is live, so that an old reading never passes for a new one. */
export const useReadings = (): Readings | null => {
  const frame = useSession(liveFrame);
  const {range} = useStoreSelector(selectLimits);
  const {points} = useStoreSelector(selectLive);
  return useMemo(
    () => frame && toReadings(frame, points, range),
    [frame, points, range],
  );
};

export const useHasPhoto = (): boolean =>
  useSession(({frame}) => frame?.photoJpeg !== null);

/** The chosen mode, unless it needs a photo that the camera does not give. */
export const useShownMode = (): ImageMode => {
  const {mode} = useStoreSelector(selectLive);
  return useHasPhoto() ? mode : 'thermal';
};
