import {useState} from 'react';
import {checkZip} from '../../core/export/checkZip';
import {raiseShield} from '../../helpers/tapShield';
import {useIsMounted} from '../../helpers/useIsMounted';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {reportProblem} from '../../store/notice';
import {openShareSheet} from '../../store/workspaceActions';
import {strings} from '../strings';

interface StoredZip {
  isSharing: boolean;
  /** Checks the ZIP, and shares it once however often the button is hit. */
  share(): Promise<void>;
}

export const useStoredZip = (path: string): StoredZip => {
  const dispatch = useStoreDispatch();
  const {host} = useServices();
  const isWatched = useIsMounted();
  const [isSharing, setSharing] = useState(false);

  const share = async () => {
    if (isSharing) {
      return;
    }
    raiseShield();
    setSharing(true);
    const fault = await checkZip(host.files, path);
    if (isWatched.current) {
      await (fault
        ? dispatch(reportProblem(strings.zipNotShared(fault)))
        : dispatch(openShareSheet(path)));
    }
    setSharing(false);
  };

  return {isSharing, share};
};
