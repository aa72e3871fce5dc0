import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {MARKER_SHAPES} from '../../../core/thermal/markers';
import {
  kindOfProbe,
  POINT_NAMES,
  PROBE_KINDS,
} from '../../../core/thermal/points';
import {READING_LABELS} from '../../../core/thermal/readings';
import {Segments} from '../../Segments';
import {useViewed, useViewfinder} from '../context';
import {strings} from '../strings';
import {IconKey} from './Key';

/** Which point a touch moves, and what that point reads. */
export const PointKeys: FC = () => {
  const {aiming} = useViewfinder();
  const selected = useViewed(() => aiming.selected);
  const kind = useViewed(() => kindOfProbe(aiming.probe));
  const {colour} = MARKER_SHAPES[selected];
  return (
    <>
      <Segments
        options={POINT_NAMES.map(value => ({
          value,
          label: READING_LABELS[value],
        }))}
        value={selected}
        colour={colour}
        onChange={name => aiming.select(name)}
      />
      <Segments
        options={PROBE_KINDS.map(value => ({
          value,
          label: strings.reads[value],
        }))}
        value={kind}
        colour={colour}
        onChange={value => aiming.read(value)}
        style={styles.reads}
      />
    </>
  );
};

export const ReferenceKey: FC = () => {
  const {aiming} = useViewfinder();
  const isOn = useViewed(({choices}) => Boolean(choices.points.reference));
  return (
    <IconKey
      icon="crop-free"
      caption={strings.reference}
      colour={isOn ? MARKER_SHAPES.reference.colour : undefined}
      aria-selected={isOn}
      onPress={() => aiming.toggleReference()}
    />
  );
};

const styles = StyleSheet.create({reads: {flex: 1}});
