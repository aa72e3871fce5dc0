import {useState} from 'react';
import {checkZip} from '../../core/export/checkZip';
import type {Fault} from '../../core/storage/checkedFiles';
import {raiseShield} from '../../helpers/tapShield';
import {useIsMounted} from '../../helpers/useIsMounted';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {reportProblem} from '../../store/notice';
import {openShareSheet} from '../../store/workspaceActions';
import {strings} from './strings';

interface StoredZip {
  /** What the last check found. */
  fault: Fault | null;
  isSharing: boolean;
  /** Checks the ZIP, and shares it once however often the button is hit. */
  share(): Promise<void>;
}

export const useStoredZip = (path: string): StoredZip => {
  const dispatch = useStoreDispatch();
  const {host} = useServices();
  const isWatched = useIsMounted();
  const [fault, setFault] = useState<Fault | null>(null);
  const [isSharing, setSharing] = useState(false);

  const share = async () => {
    if (isSharing) {
      return;
    }
    raiseShield();
    setSharing(true);
    const found = await checkZip(host.files, path);
    setFault(found);
    if (isWatched.current) {
      await (found
        ? dispatch(reportProblem(strings.notShared(found)))
        : dispatch(openShareSheet(path)));
    }
    setSharing(false);
  };

  return {fault, isSharing, share};
};
