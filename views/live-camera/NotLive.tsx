import type {FC} from 'react';
import {Veil} from '../../components/viewfinder/stage/Veil';
import {strings} from './strings';
import {useSession} from './useSession';

export const NotLive: FC = () => {
  const phase = useSession(({state}) => state.phase);
  return (
    phase !== 'live' && (
      <Veil
        text={phase === 'calibrating' ? strings.calibrating : strings.stalled}
      />
    )
  );
};
