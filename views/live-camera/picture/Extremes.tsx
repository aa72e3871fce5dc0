import {useEffect} from 'react';
import type {FC} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {Marker} from '../../../components/thermal/Marker';
import type {Size} from '../../../core/thermal/grid';
import {CENTRE} from '../../../core/thermal/grid';
import {useServices} from '../../../store/hooks';
import {Pinned} from './Pinned';

/** The markers on the coldest and the hottest pixel. */
export const Extremes: FC<Size> = size => {
  const {session} = useServices();
  const coldest = useSharedValue(session.frame?.coldest ?? CENTRE);
  const hottest = useSharedValue(session.frame?.hottest ?? CENTRE);

  useEffect(
    () =>
      session.subscribe(() => {
        if (session.frame) {
          coldest.value = session.frame.coldest;
          hottest.value = session.frame.hottest;
        }
      }),
    [session, coldest, hottest],
  );

  return (
    <>
      <Pinned at={coldest} {...size}>
        <Marker kind="min" />
      </Pinned>
      <Pinned at={hottest} {...size}>
        <Marker kind="max" />
      </Pinned>
    </>
  );
};
