import pickBy from 'lodash-es/pickBy';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point, Size} from '../../../core/thermal/grid';
import type {Places} from '../../../core/thermal/markers';
import type {Loupe} from '../../../core/thermal/painter';
import {CHROME} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {Marker} from '../../thermal/Marker';
import {Markers} from '../../thermal/Markers';
import {useViewed} from '../context';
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

const outside = ({window}: Loupe, size: Size, places: Places): Places =>
  pickBy(
    places,
    ({x, y}) =>
      y * size.height > LOUPE_SIDE ||
      Math.abs(x * size.width - window.x - LOUPE_SIDE / 2) > LOUPE_SIDE / 2,
  );

/** The picture with its markers, and while a point is dragged, what lies under it. */
export const MarkedPicture: FC<{size: Size}> = ({size}) => {
  const places = useViewed(({analysis}) => analysis?.places);
  const readings = useViewed(viewfinder => viewfinder.readings);
  const dragged = useViewed(({isDragging, activePoint}) =>
    isDragging ? activePoint : null,
  );
  const unit = useStoreSelector(selectUnit);
  if (!places) {
    return null;
  }
  const loupe = dragged ? loupeFor(places[dragged]!, size) : undefined;
  return (
    <>
      <Drawing size={size} loupe={loupe} />
      <Markers
        places={loupe ? outside(loupe, size, places) : places}
        readings={readings}
        unit={unit}
        size={size}
      />
      {dragged && loupe && (
        <View
          role="img"
          aria-label={strings.loupe}
          style={[styles.loupe, {left: loupe.window.x}]}>
          <Marker kind={dragged} />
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
