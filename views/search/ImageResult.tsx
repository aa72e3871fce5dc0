import type {FC} from 'react';
import {Row} from '../../components/Row';
import {strings} from '../../components/strings';
import {Thumbnail} from '../../components/Thumbnail';
import {excerpt} from '../../core/model/excerpt';
import type {ThermalImage} from '../../core/model/image';
import {shownPath} from '../../core/model/image';
import type {Word} from '../../core/model/text';
import {useNavigator} from '../../helpers/navigation';

interface ImageResultProps {
  image: ThermalImage;
  words: Word[];
}

export const ImageResult: FC<ImageResultProps> = ({image, words}) => {
  const {open} = useNavigator();
  const {id, number, notes, tags} = image;
  return (
    <Row
      uncut
      title={strings.imageTitle(number)}
      lines={[excerpt(notes, words), excerpt(tags.join(', '), words)]}
      leading={<Thumbnail path={shownPath(image)} side={56} />}
      onPress={() => open('ImageDetail', {imageId: id})}
    />
  );
};
