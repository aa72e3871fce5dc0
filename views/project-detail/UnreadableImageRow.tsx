import type {FC} from 'react';
import {Icon} from 'react-native-paper';
import {Row} from '../../components/Row';
import {useImageDeletion} from '../../components/useImageDeletion';
import type {UnreadableImage} from '../../core/model/image';
import {useRoles} from '../../helpers/theme';
import {strings} from './strings';

interface UnreadableImageRowProps {
  projectId: string;
  image: UnreadableImage;
}

export const UnreadableImageRow: FC<UnreadableImageRowProps> = ({
  projectId,
  image,
}) => {
  const {error} = useRoles();
  const [askToDelete, dialog] = useImageDeletion({...image, projectId});
  return (
    <>
      <Row
        title={strings.unreadableImage(image.number)}
        lines={[strings.unreadableImageDetail]}
        leading={<Icon source="image-broken-variant" size={24} color={error} />}
        onPress={askToDelete}
      />
      {dialog}
    </>
  );
};
