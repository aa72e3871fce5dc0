import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Segments} from '../../components/Segments';
import {StoredPicture} from '../../components/StoredPicture';
import {Marker} from '../../components/thermal/Marker';
import {PictureLabel} from '../../components/thermal/PictureLabel';
import {Readouts} from '../../components/thermal/Readouts';
import {ScaleBar} from '../../components/thermal/ScaleBar';
import {SimulatedBanner} from '../../components/thermal/SimulatedBanner';
import type {ThermalImage} from '../../core/model/image';
import {isSimulated} from '../../core/model/image';
import {MARKER_NAMES, markerPlace} from '../../core/thermal/markers';
import type {Unit} from '../../core/thermal/units';
import {formatDegrees} from '../../core/thermal/units';
import {CHROME} from '../../helpers/theme';
import {strings} from './strings';

/** The most of the window's height that the picture takes, so that the notes show too. */
const HEIGHT_SHARE = 0.6;

interface MeasuredPictureProps {
  image: ThermalImage;
  unit: Unit;
}

/** A stored image with the readings, markers and scale that it was taken with. */
export const MeasuredPicture: FC<MeasuredPictureProps> = ({image, unit}) => {
  const [view, setView] = useState<'thermal' | 'photo'>('thermal');
  const aspectRatio = image.gridWidth / image.gridHeight;
  const room = useWindowDimensions();
  // In numbers, because a phone applies aspectRatio before maxWidth, and would crop.
  const width = Math.min(room.width, room.height * HEIGHT_SHARE * aspectRatio);
  const shape = {width, height: width / aspectRatio};
  return (
    <View style={styles.ground}>
      {isSimulated(image) && <SimulatedBanner />}
      <Readouts readings={image} unit={unit} />
      <View>
        <View style={[styles.picture, shape]}>
          <StoredPicture
            path={view === 'photo' ? image.visualJpgPath : image.thermalPngPath}
          />
        </View>
        {view === 'thermal' && (
          <View style={styles.scale}>
            <ScaleBar
              palette={image.palette}
              high={
                <PictureLabel>
                  {formatDegrees(image.scaleHighC, unit)}
                </PictureLabel>
              }
              low={
                <PictureLabel>
                  {formatDegrees(image.scaleLowC, unit)}
                </PictureLabel>
              }
            />
          </View>
        )}
        <View style={[styles.picture, styles.markers, shape]}>
          {MARKER_NAMES.map(kind => (
            <View key={kind} style={[styles.anchor, markerPlace(image, kind)]}>
              <Marker kind={kind} />
            </View>
          ))}
        </View>
      </View>
      <Segments
        options={[
          {value: 'thermal', label: strings.thermal},
          {
            value: 'photo',
            label: strings.photo,
            disabled: !image.visualJpgPath,
          },
        ]}
        value={view}
        onChange={setView}
        style={styles.views}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {backgroundColor: CHROME.ground},
  picture: {alignSelf: 'center'},
  markers: {position: 'absolute', top: 0},
  anchor: {position: 'absolute'},
  scale: {position: 'absolute', top: 8, right: 8, bottom: 8},
  views: {margin: 8},
});
