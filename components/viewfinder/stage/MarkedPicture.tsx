import omit from 'lodash-es/omit';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {areaAt, gap} from '../../../core/thermal/area';
import type {Point, Size} from '../../../core/thermal/grid';
import type {Marks} from '../../../core/thermal/markers';
import {MARKER_SHAPES} from '../../../core/thermal/markers';
import {outlinesOf} from '../../../core/thermal/outlines';
import type {Loupe} from '../../../core/thermal/painter';
import {isBox} from '../../../core/thermal/points';
import {CHROME} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {Marker} from '../../thermal/Marker';
import {Markers} from '../../thermal/Markers';
import {useChoice, useViewed} from '../context';
import {strings} from '../strings';
import {Drawing} from './Drawing';

const LOUPE_SIDE = 104;
const LOUPE_ZOOM = 3;

/** In the top corner that is further from the finger. */
const loupeFor = (at: Point, {width}: Size): Loupe => ({
  window: {
    x: at.x < 0.5 ? width - LOUPE_SIDE : 0,
    y: 0,
    width: LOUPE_SIDE,
    height: LOUPE_SIDE,
  },
  at,
  zoom: LOUPE_ZOOM,
});

/** Leaves out the markers and boxes that would lie over the loupe. */
const outside = ({window}: Loupe, size: Size, marks: Marks): Marks => {
  const loupeArea = areaAt(window, window);
  const covering = outlinesOf(marks, size)
    .filter(({area}) => gap(area, loupeArea) === 0)
    .map(({name}) => name);
  return {...marks, places: omit(marks.places, covering)};
};

/** The picture with its markers, and while one pixel is dragged, what lies under it. */
export const MarkedPicture: FC<{size: Size; isDragging: boolean}> = ({
  size,
  isDragging,
}) => {
  const points = useChoice('points');
  const selected = useChoice('selected');
  const probe = points[selected]!;
  const places = useViewed(({analysis}) => analysis?.places) ?? {};
  const marks = {places, points};
  const readings = useViewed(viewfinder => viewfinder.readings);
  const unit = useStoreSelector(selectUnit);
  const loupe = isDragging && !isBox(probe) ? loupeFor(probe, size) : undefined;
  return (
    <>
      <Drawing size={size} loupe={loupe} />
      <Markers
        marks={loupe ? outside(loupe, size, marks) : marks}
        readings={loupe ? null : readings}
        unit={unit}
        size={size}
        selected={selected}
      />
      {loupe && (
        <View
          role="img"
          aria-label={strings.loupe}
          style={[styles.loupe, {left: loupe.window.x}]}>
          <Marker {...MARKER_SHAPES[selected]} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    top: 0,
    width: LOUPE_SIDE,
    height: LOUPE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: CHROME.text,
    pointerEvents: 'none',
  },
});
