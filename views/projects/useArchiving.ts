import type {Project} from '../../core/model/project';
import {raiseShield} from '../../helpers/tapShield';
import {useStoreDispatch} from '../../store/hooks';
import {announce} from '../../store/notice';
import {records} from '../../store/records';
import {strings} from './strings';

interface Archiving {
  label: string;
  toggle(): Promise<void>;
}

/** Archives an active project, and unarchives an archived one. */
export const useArchiving = ({id, status}: Project): Archiving => {
  const dispatch = useStoreDispatch();
  const [setStatus] = records.useSetProjectStatusMutation();
  const active = status === 'active';
  return {
    label: active ? strings.archive : strings.unarchive,
    toggle: async () => {
      raiseShield();
      const {error} = await setStatus({
        id,
        status: active ? 'archived' : 'active',
      });
      if (!error) {
        dispatch(announce(active ? strings.archived : strings.unarchived));
      }
    },
  };
};
