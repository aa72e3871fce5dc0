import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChromeText} from '../../../components/ChromeText';
import {Segments} from '../../../components/Segments';
import {atImageLimit, imageLimitMessage} from '../../../core/model/edition';
import type {ProjectSummary} from '../../../core/model/project';
import {IMAGE_MODES, MODE_LABELS} from '../../../core/thermal/modes';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {CHROME} from '../../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {liveChanged} from '../../../store/live';
import {selectLimits} from '../../../store/settings';
import type {SheetName} from '../sheets/LiveSheet';
import {useHasPhoto, useShownMode} from '../useSession';
import {GpsKey, NucKey, PaletteKey, RadiometryKey} from './keys';
import {Shutter} from './Shutter';

interface ControlsProps {
  project: ProjectSummary;
  radiometry: Radiometry;
  onOpen: (sheet: SheetName) => void;
}

/** All that the thumb needs, below the picture. */
export const Controls: FC<ControlsProps> = ({project, radiometry, onOpen}) => {
  const dispatch = useStoreDispatch();
  const limits = useStoreSelector(selectLimits);
  const hasPhoto = useHasPhoto();
  const full = atImageLimit(project.imageCount, limits);

  return (
    <View style={styles.controls}>
      {full && (
        <ChromeText caption numberOfLines={2} style={styles.reason}>
          {imageLimitMessage(limits)}
        </ChromeText>
      )}
      <View style={styles.row}>
        <PaletteKey onPress={() => onOpen('palette')} />
        <Segments
          options={IMAGE_MODES.map(value => ({
            value,
            label: MODE_LABELS[value],
            disabled: value !== 'thermal' && !hasPhoto,
          }))}
          value={useShownMode()}
          onChange={mode => dispatch(liveChanged({mode}))}
          style={styles.modes}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.side}>
          <RadiometryKey
            radiometry={radiometry}
            onPress={() => onOpen('radiometry')}
          />
        </View>
        <Shutter projectId={project.id} full={full} />
        <View style={styles.side}>
          <NucKey />
          <GpsKey />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {padding: 8, gap: 8},
  reason: {color: CHROME.warning, textAlign: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  modes: {flex: 2},
  side: {flex: 1, flexDirection: 'row', gap: 8},
});
