import type {FC} from 'react';
import {raiseShield} from '../helpers/tapShield';
import {useStoreDispatch} from '../store/hooks';
import {shareZip} from '../store/workspaceActions';
import {Action} from './Action';
import {strings} from './strings';

/** Shares a ZIP once, however often the button is hit. */
export const useShare = (): ((path: string) => Promise<void>) => {
  const dispatch = useStoreDispatch();
  return path => {
    raiseShield();
    return dispatch(shareZip(path));
  };
};

export const ShareAction: FC<{path: string}> = ({path}) => {
  const share = useShare();
  return (
    <Action
      kind="contained"
      icon="share-variant"
      label={strings.share}
      onPress={() => share(path)}
    />
  );
};
