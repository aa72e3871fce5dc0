import type {FC} from 'react';
import {useBackGuard, useNavigator} from '../helpers/navigation';
import {strings} from './strings';
import {BarText, TopBar} from './TopBar';
import {useConfirm} from './useConfirm';

interface SaveBarProps {
  title: string;
  isChanged: boolean;
  isSaving: boolean;
  onSave: () => unknown;
}

/** A top bar with Cancel and Save, which asks before changes are lost. */
export const SaveBar: FC<SaveBarProps> = ({
  title,
  isChanged,
  isSaving,
  onSave,
}) => {
  const {back} = useNavigator();
  const [ask, dialog] = useConfirm();
  const leave = () => isSaving || (isChanged ? ask(back) : back());
  useBackGuard(isChanged, leave);

  return (
    <TopBar title={title} back={false}>
      <BarText label={strings.cancel} onPress={leave} />
      <BarText label={strings.save} onPress={() => isSaving || onSave()} />
      {dialog}
    </TopBar>
  );
};
