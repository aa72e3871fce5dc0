import {useState} from 'react';
import type {FC} from 'react';
import {ConfirmImageDeletion} from '../../components/ConfirmImageDeletion';
import {BarIcon} from '../../components/TopBar';
import type {ThermalImage} from '../../core/model/image';
import {useNavigator} from '../../helpers/navigation';
import {strings} from './strings';

export const DeleteImage: FC<{image: ThermalImage}> = ({image}) => {
  const {back} = useNavigator();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <BarIcon
        icon="trash-can-outline"
        label={strings.delete}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmImageDeletion
          projectId={image.projectId}
          image={image}
          onClose={() => setAsking(false)}
          onDeleted={back}
        />
      )}
    </>
  );
};
