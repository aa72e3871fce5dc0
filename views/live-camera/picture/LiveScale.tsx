import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Segments} from '../../../components/Segments';
import {PictureLabel} from '../../../components/thermal/PictureLabel';
import {ScaleBar} from '../../../components/thermal/ScaleBar';
import type {ScaleMode, TemperatureRange} from '../../../core/thermal/scale';
import {fixAt, scaleFor, scaleQuantities} from '../../../core/thermal/scale';
import {formatDegrees, unitSign} from '../../../core/thermal/units';
import {CHROME, TOUCH} from '../../../helpers/theme';
import {
  useServices,
  useStoreDispatch,
  useStoreSelector,
} from '../../../store/hooks';
import {liveChanged, selectLive, selectPalette} from '../../../store/live';
import {selectLimits, selectUnit} from '../../../store/settings';
import {strings} from '../strings';
import {useSession, useShownMode} from '../useSession';

interface ScaleProps {
  onEdit: () => void;
}

/** One end's figure. In FIX it is a button. */
const ScaleEnd: FC<ScaleProps & {end: keyof TemperatureRange}> = ({
  end,
  onEdit,
}) => {
  const {scale} = useStoreSelector(selectLive);
  const {range} = useStoreSelector(selectLimits);
  const unit = useStoreSelector(selectUnit);
  const figure = useSession(({frame}) =>
    frame ? formatDegrees(scaleFor(scale, frame, range)[end], unit) : '',
  );
  const {label} = scaleQuantities(range)[end];
  const value = `${figure} ${unitSign(unit)}`;

  return scale.mode === 'auto' ? (
    <PictureLabel aria-label={`${label} ${value}`}>{figure}</PictureLabel>
  ) : (
    <Pressable
      role="button"
      aria-label={strings.editEnd(label, value)}
      onPress={onEdit}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <PictureLabel style={styles.editable}>{figure}</PictureLabel>
    </Pressable>
  );
};

export const LiveScale: FC<ScaleProps> = ({onEdit}) => {
  const dispatch = useStoreDispatch();
  const {session} = useServices();
  const {scale} = useStoreSelector(selectLive);
  const {range} = useStoreSelector(selectLimits);
  const unit = useStoreSelector(selectUnit);
  const palette = useStoreSelector(selectPalette);

  const choose = (mode: ScaleMode) => {
    if (mode === 'auto') {
      dispatch(liveChanged({scale: {mode}}));
    } else if (scale.mode === 'fix') {
      onEdit();
    } else if (session.frame) {
      dispatch(
        liveChanged({
          scale: fixAt(scaleFor(scale, session.frame, range), unit),
        }),
      );
    }
  };

  // A photo's colours are no temperatures.
  return (
    useShownMode() !== 'visual' && (
      <View style={styles.column}>
        <ScaleBar
          palette={palette}
          high={<ScaleEnd end="highC" onEdit={onEdit} />}
          low={<ScaleEnd end="lowC" onEdit={onEdit} />}
        />
        <Segments
          options={[
            {value: 'auto', label: strings.auto},
            {value: 'fix', label: strings.fix},
          ]}
          value={scale.mode}
          onChange={choose}
          upright
          style={styles.modes}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 8,
    right: 8,
    bottom: 8,
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  modes: {backgroundColor: CHROME.strip},
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CHROME.strip,
  },
  pressed: {opacity: 0.7},
  editable: {backgroundColor: 'transparent', textDecorationLine: 'underline'},
});
