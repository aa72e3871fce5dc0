import {SkiaPictureView} from '@shopify/react-native-skia';
import pickBy from 'lodash-es/pickBy';
import {useEffect, useMemo, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point, Size} from '../../../core/thermal/grid';
import type {Places} from '../../../core/thermal/markers';
import type {Loupe} from '../../../core/thermal/painter';
import {createPainter} from '../../../core/thermal/skiaPainter';
import {CHROME} from '../../../helpers/theme';
import {useServices, useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {Marker} from '../../thermal/Marker';
import {Markers} from '../../thermal/Markers';
import {useViewed} from '../context';
import {strings} from '../strings';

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

interface DrawingProps {
  size: Size;
  loupe?: Loupe;
}

/**
 * The view takes its own hold on a picture as it gets it, on this thread. So the
 * one before can be disposed of at once, however far behind the UI thread is.
 */
const Drawing: FC<DrawingProps> = ({size, loupe}) => {
  // Not a prop: in a debug build React would compare its photo byte by byte.
  const analysis = useViewed(viewfinder => viewfinder.analysis);
  const {skia} = useServices().host;
  const [painter] = useState(() => createPainter(skia));
  const picture = useMemo(
    () =>
      analysis && painter.record(analysis.frame, analysis.style, size, loupe),
    [painter, analysis, size, loupe],
  );
  useEffect(() => () => picture?.dispose(), [picture]);
  useEffect(() => painter.dispose, [painter]);
  return <SkiaPictureView picture={picture ?? undefined} style={size} />;
};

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
