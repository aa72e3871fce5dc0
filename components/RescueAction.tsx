import type {FC} from 'react';
import type {Screens} from '../helpers/navigation';
import {useNavigator} from '../helpers/navigation';
import {Action} from './Action';
import {strings} from './strings';

/** The way out for files that the database can no longer vouch for. */
export const RescueAction: FC<Screens['Rescue']> = props => {
  const {open} = useNavigator();
  return (
    <Action label={strings.rescue} onPress={() => open('Rescue', props)} />
  );
};
