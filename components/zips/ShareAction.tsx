import type {FC} from 'react';
import {Action} from '../Action';
import {strings} from '../strings';
import {useStoredZip} from './useStoredZip';

export const ShareAction: FC<{path: string}> = ({path}) => {
  const {isSharing, share} = useStoredZip(path);
  return (
    <Action
      kind="contained"
      icon="share-variant"
      label={strings.share}
      loading={isSharing}
      onPress={share}
    />
  );
};
