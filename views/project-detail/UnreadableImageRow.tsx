import {useState} from 'react';
import type {FC} from 'react';
import {Icon} from 'react-native-paper';
import {ConfirmImageDeletion} from '../../components/ConfirmImageDeletion';
import {Row} from '../../components/Row';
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
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        title={strings.unreadableImage(image.number)}
        lines={[strings.unreadableImageDetail]}
        leading={
          <Icon
            source="image-broken-variant"
            size={24}
            color={useRoles().error}
          />
        }
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmImageDeletion
          projectId={projectId}
          image={image}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
