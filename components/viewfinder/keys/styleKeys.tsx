import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IMAGE_MODES, MODE_LABELS} from '../../../core/thermal/modes';
import {PALETTES} from '../../../core/thermal/palettes';
import type {ScaleMode} from '../../../core/thermal/scale';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {ChromeText} from '../../ChromeText';
import {Segments} from '../../Segments';
import {Gradient} from '../../thermal/Gradient';
import {
  useChoice,
  useHasPhoto,
  useShownMode,
  useViewed,
  useViewfinder,
} from '../context';
import {strings} from '../strings';
import {IconKey, Key} from './Key';

export const PaletteKey: FC<{onPress: () => void}> = ({onPress}) => {
  const palette = useChoice('palette');
  const {label} = PALETTES[palette];
  return (
    <Key label={`${strings.palette}: ${label}`} onPress={onPress}>
      <ChromeText>{label}</ChromeText>
      <View style={styles.swatch}>
        <Gradient palette={palette} towards="right" />
      </View>
    </Key>
  );
};

export const ModeKeys: FC = () => {
  const viewfinder = useViewfinder();
  const hasPhoto = useHasPhoto();
  return (
    <Segments
      options={IMAGE_MODES.map(value => ({
        value,
        label: MODE_LABELS[value],
        disabled: value !== 'thermal' && !hasPhoto,
      }))}
      value={useShownMode()}
      onChange={mode => viewfinder.choose({mode})}
      style={styles.modes}
    />
  );
};

/** FIX, once it is on, opens its values. */
export const ScaleKeys: FC<{onEdit: () => void}> = ({onEdit}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const current = useViewed(({choices}) => choices.scale.mode);
  return (
    <Segments<ScaleMode>
      options={[
        {value: 'auto', label: strings.auto},
        {value: 'fix', label: strings.fix},
      ]}
      value={current}
      onChange={mode =>
        mode === 'fix' && current === 'fix'
          ? onEdit()
          : viewfinder.setScaleMode(mode, unit)
      }
    />
  );
};

export const FitKey: FC = () => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  return (
    <IconKey
      icon="arrow-collapse-vertical"
      caption={strings.fit}
      disabled={useShownMode() === 'visual'}
      onPress={() => viewfinder.fit(unit)}
    />
  );
};

const styles = StyleSheet.create({
  swatch: {width: 48, height: 6, marginTop: 4},
  modes: {flex: 2.5},
});
