import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Size} from '../../../core/thermal/grid';
import {MARKER_SHAPES} from '../../../core/thermal/markers';
import {
  kindOfProbe,
  PROBE_KINDS,
  selectedProbe,
} from '../../../core/thermal/points';
import {READING_LABELS} from '../../../core/thermal/readings';
import {pressReference, readAs} from '../../../core/workspace/aiming/keys';
import {Segments} from '../../Segments';
import {useChoice, useViewed, useViewfinder} from '../context';
import {strings} from '../strings';

/** Which point a tap aims, and what that point reads on a picture of this size. */
export const PointKeys: FC<{size: Size}> = ({size}) => {
  const viewfinder = useViewfinder();
  const selected = useChoice('selected');
  const kind = useViewed(({choices}) => kindOfProbe(selectedProbe(choices)));
  const {colour} = MARKER_SHAPES[selected];
  return (
    <>
      <Segments
        options={[
          {value: 'spot', label: READING_LABELS.spot},
          {
            value: 'reference',
            label: READING_LABELS.reference,
            ...(selected === 'reference' && strings.removeReference),
          },
        ]}
        value={selected}
        colour={colour}
        onChange={name =>
          viewfinder.choose(
            name === 'spot'
              ? {selected: name}
              : pressReference(viewfinder.choices, viewfinder.sceneAt(size)),
          )
        }
      />
      <Segments
        options={PROBE_KINDS.map(value => ({
          value,
          label: strings.reads[value],
        }))}
        value={kind}
        colour={colour}
        onChange={value =>
          viewfinder.choose(
            readAs(viewfinder.choices, viewfinder.sceneAt(size), value),
          )
        }
        style={styles.reads}
      />
    </>
  );
};

const styles = StyleSheet.create({reads: {flex: 1}});
