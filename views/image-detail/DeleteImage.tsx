import type {FC} from 'react';
import {BarIcon} from '../../components/TopBar';
import {useImageDeletion} from '../../components/useImageDeletion';
import type {ThermalImage} from '../../core/model/image';
import {useNavigator} from '../../helpers/navigation';
import {strings} from './strings';

export const DeleteImage: FC<{image: ThermalImage}> = ({image}) => {
  const {back} = useNavigator();
  const [ask, dialog] = useImageDeletion(image, back);
  return (
    <>
      <BarIcon icon="trash-can-outline" label={strings.delete} onPress={ask} />
      {dialog}
    </>
  );
};
