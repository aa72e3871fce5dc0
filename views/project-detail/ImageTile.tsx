import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {StoredPicture} from '../../components/StoredPicture';
import {strings} from '../../components/strings';
import {PictureLabel} from '../../components/thermal/PictureLabel';
import {SimulatedBanner} from '../../components/thermal/SimulatedBanner';
import {formatSiteClock} from '../../core/model/facts';
import type {ThermalImage} from '../../core/model/image';
import {isSimulated, shownPath} from '../../core/model/image';
import {describeFigure, figuresOf} from '../../core/thermal/figures';
import {joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';

interface ImageTileProps {
  image: ThermalImage;
  left: boolean;
}

export const ImageTile: FC<ImageTileProps> = ({image, left}) => {
  const {open} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const time = formatSiteClock(image.capturedAt);
  const figures = figuresOf(image, unit)
    .filter(({name}) => name === 'max' || name === 'delta')
    .map(figure => describeFigure(figure, unit));
  return (
    <Pressable
      role="button"
      aria-label={[
        strings.imageTitle(image.number),
        time,
        ...figures,
        ...image.tags,
      ].join(', ')}
      onPress={() =>
        open('ImageDetail', {projectId: image.projectId, imageId: image.id})
      }
      style={({pressed}) => [
        styles.tile,
        left ? styles.left : styles.right,
        pressed && styles.pressed,
      ]}>
      <View style={styles.inner}>
        <StoredPicture path={shownPath(image)} />
        <PictureLabel style={styles.small}>
          {joinParts(`${image.number}`, time)}
        </PictureLabel>
        <View style={styles.labels}>
          {isSimulated(image) && <SimulatedBanner />}
          {image.tags.length > 0 && (
            <PictureLabel style={styles.small}>
              {image.tags.join(', ')}
            </PictureLabel>
          )}
          {figures.map(figure => (
            <PictureLabel key={figure}>{figure}</PictureLabel>
          ))}
        </View>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  tile: {width: '50%', aspectRatio: 1, paddingBottom: 2},
  left: {paddingRight: 1},
  right: {paddingLeft: 1},
  pressed: {opacity: 0.7},
  inner: {flex: 1, justifyContent: 'space-between'},
  labels: {alignItems: 'flex-start', padding: 4, gap: 2},
  small: {fontSize: 12, maxWidth: '100%'},
});
