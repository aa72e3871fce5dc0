import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {StoredPicture} from '../../components/StoredPicture';
import {strings} from '../../components/strings';
import {PictureLabel} from '../../components/thermal/PictureLabel';
import {SimulatedBanner} from '../../components/thermal/SimulatedBanner';
import {formatSiteClock} from '../../core/model/facts';
import type {ThermalImage} from '../../core/model/image';
import {isSimulated, shownPath} from '../../core/model/image';
import {describeFigure, figuresOf} from '../../core/thermal/figures';
import {placesOf} from '../../core/thermal/markers';
import {joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {CHROME} from '../../helpers/theme';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {strings as imageStrings} from '../image-detail/strings';

interface ImageTileProps {
  image: ThermalImage;
  left: boolean;
}

const TALLEST = 3 / 4;

/** The labels take the lower left corner, or the upper if that hides less of SPOT and MAX. */
const layoutOf = (image: ThermalImage): ViewStyle => {
  const {spot, max} = placesOf(image);
  const countIn = (from: number, to: number) =>
    [spot!, max!].filter(({x, y}) => x < 0.6 && y >= from && y <= to).length;
  return {
    aspectRatio: Math.max(image.gridWidth / image.gridHeight, TALLEST),
    justifyContent:
      countIn(0.6, 1) > countIn(0, 0.4) ? 'flex-start' : 'flex-end',
  };
};

/** The whole picture, with its time above it. */
export const ImageTile: FC<ImageTileProps> = ({image, left}) => {
  const {open} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const time = formatSiteClock(image.capturedAt);
  const readings = figuresOf(image, unit);
  // A third figure would cover the middle of the picture, so ΔT takes MAX's place.
  const figures = ['spot', 'delta', 'max']
    .flatMap(shown => readings.filter(({name}) => name === shown))
    .slice(0, 2)
    .map(figure => describeFigure(figure, unit));
  const adjusted = image.adjustedAt ? [imageStrings.adjusted] : [];
  const remarks = joinParts(...adjusted, image.tags.join(', '));
  return (
    <Pressable
      role="button"
      aria-label={[
        strings.imageTitle(image.number),
        time,
        ...figures,
        ...adjusted,
        ...image.tags,
      ].join(', ')}
      onPress={() => open('ImageDetail', {imageId: image.id})}
      style={({pressed}) => [
        styles.tile,
        left ? styles.left : styles.right,
        pressed && styles.pressed,
      ]}>
      <PictureLabel style={[styles.small, styles.time]}>
        {joinParts(`${image.number}`, time)}
      </PictureLabel>
      <View testID="tile-picture" style={[styles.picture, layoutOf(image)]}>
        <StoredPicture path={shownPath(image)} />
        <View style={styles.labels}>
          {isSimulated(image) && <SimulatedBanner />}
          {remarks !== '' && (
            <PictureLabel style={styles.small}>{remarks}</PictureLabel>
          )}
          {figures.map(figure => (
            <PictureLabel key={figure} style={styles.small}>
              {figure}
            </PictureLabel>
          ))}
        </View>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  tile: {width: '50%', paddingBottom: 2},
  left: {paddingRight: 1},
  right: {paddingLeft: 1},
  pressed: {opacity: 0.7},
  time: {backgroundColor: CHROME.ground},
  picture: {width: '100%', flexGrow: 1},
  labels: {alignItems: 'flex-start', padding: 4, gap: 2},
  small: {fontSize: 12, maxWidth: '100%', paddingVertical: 2},
});
