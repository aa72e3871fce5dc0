import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ChromeText} from '../../components/ChromeText';
import {Segments} from '../../components/Segments';
import {StoredPicture} from '../../components/StoredPicture';
import {Markers} from '../../components/thermal/Markers';
import {RangeNote} from '../../components/thermal/RangeNote';
import {Readouts} from '../../components/thermal/Readouts';
import {
  SCALE_COLUMN_WIDTH,
  ScaleBar,
  ScaleColumn,
} from '../../components/thermal/ScaleBar';
import {SimulatedBanner} from '../../components/thermal/SimulatedBanner';
import {IconKey} from '../../components/viewfinder/keys/Key';
import {strings as viewfinderStrings} from '../../components/viewfinder/strings';
import type {ThermalImage} from '../../core/model/image';
import {isSimulated} from '../../core/model/image';
import {describeOutOfRange} from '../../core/thermal/figures';
import {fitWithin} from '../../core/thermal/grid';
import {marksOf, OVERHANG} from '../../core/thermal/markers';
import {describePoints} from '../../core/thermal/probeWords';
import type {Unit} from '../../core/thermal/units';
import {formatDegrees} from '../../core/thermal/units';
import {joinParts} from '../../helpers/format';
import {CHROME} from '../../helpers/theme';
import {strings} from './strings';

/** The most of the window's height that the picture takes, so that the notes show too. */
const HEIGHT_FRACTION = 0.55;

interface MeasuredPictureProps {
  image: ThermalImage;
  unit: Unit;
  onAdjust: () => void;
}

/** A stored image with its readings, markers and scale. */
export const MeasuredPicture: FC<MeasuredPictureProps> = ({
  image,
  unit,
  onAdjust,
}) => {
  const [view, setView] = useState<'thermal' | 'photo'>(
    image.mode === 'visual' ? 'photo' : 'thermal',
  );
  const room = useWindowDimensions();
  // In numbers, because a phone applies aspectRatio before maxWidth, and would crop.
  const size = fitWithin(image.gridWidth / image.gridHeight, {
    width: room.width - SCALE_COLUMN_WIDTH - OVERHANG,
    height: room.height * HEIGHT_FRACTION,
  });
  const outOfRange = describeOutOfRange(image, unit);
  return (
    <View style={styles.ground}>
      {isSimulated(image) && <SimulatedBanner />}
      <Readouts
        readings={image}
        withReference={image.referenceX !== null}
        unit={unit}
      />
      <View style={styles.stage}>
        <View style={size}>
          <StoredPicture
            path={view === 'photo' ? image.visualJpgPath : image.thermalPngPath}
            advice={view === 'thermal' ? viewfinderStrings.redraw : undefined}
          />
          <Markers
            marks={marksOf(image)}
            readings={view === 'thermal' ? image : null}
            unit={unit}
            size={size}
          />
        </View>
        {view === 'thermal' && (
          <ScaleColumn>
            <ChromeText>{formatDegrees(image.scaleHighC, unit)}</ChromeText>
            <ScaleBar
              palette={image.palette}
              stopsC={image.scaleStopsC}
              unit={unit}
            />
            <ChromeText>{formatDegrees(image.scaleLowC, unit)}</ChromeText>
          </ScaleColumn>
        )}
      </View>
      <ChromeText caption numberOfLines={2} style={styles.points}>
        {joinParts(...describePoints(image))}
      </ChromeText>
      {outOfRange && <RangeNote text={outOfRange} />}
      <View style={styles.keys}>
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
        <IconKey
          icon="tune-variant"
          caption={strings.adjust}
          onPress={onAdjust}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {backgroundColor: CHROME.ground},
  stage: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginLeft: OVERHANG,
    marginVertical: OVERHANG / 2,
  },
  points: {textAlign: 'center', paddingVertical: 2},
  keys: {flexDirection: 'row', padding: 4, gap: 4},
  views: {flex: 2},
});
