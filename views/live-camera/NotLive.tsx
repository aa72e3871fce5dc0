import type {FC} from 'react';
import {Veil} from '../../components/viewfinder/stage/Veil';
import type {Phase} from '../../core/camera/session/state';
import {strings} from './strings';
import {useSession} from './useSession';

const REASONS: Partial<Record<Phase, string>> = {
  calibrating: strings.calibrating,
  settling: strings.settling,
  // Back in front, the next frame is a moment away.
  standby: '',
};

export const NotLive: FC = () => {
  const phase = useSession(({state}) => state.phase);
  return phase !== 'live' && <Veil text={REASONS[phase] ?? strings.stalled} />;
};
