import {raiseShield} from '../../helpers/tapShield';
import {shareZip} from '../../store/exportActions';
import {useStoreDispatch} from '../../store/hooks';

/** Shares a ZIP once, however often the button is hit. */
export const useShare = (): ((path: string) => Promise<void>) => {
  const dispatch = useStoreDispatch();
  return path => {
    raiseShield();
    return dispatch(shareZip(path));
  };
};
