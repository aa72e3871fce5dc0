import {SkiaPictureView} from '@shopify/react-native-skia';
import type {SkPicture} from '@shopify/react-native-skia';
import {memo, useEffect, useLayoutEffect, useState} from 'react';
import type {FC} from 'react';
import type {Size} from '../../../core/thermal/grid';
import type {Loupe} from '../../../core/thermal/painter';
import {createPainter} from '../../../core/thermal/skiaPainter';
import {useServices} from '../../../store/hooks';
import {useViewed} from '../context';

interface DrawingProps {
  size: Size;
  loupe?: Loupe;
}

/** Skia's view draws again each time that it renders. */
const PictureView = memo(SkiaPictureView);

/**
 * The view takes its own hold on a picture as it gets it, on this thread. So the
 * one before can be disposed of at once, however far behind the UI thread is.
 */
export const Drawing: FC<DrawingProps> = ({size, loupe}) => {
  // Not a prop: in a debug build React would compare its photo byte by byte.
  const analysis = useViewed(viewfinder => viewfinder.analysis);
  const {skia} = useServices().host;
  const [painter] = useState(() => createPainter(skia));
  const [picture, setPicture] = useState<SkPicture>();

  useLayoutEffect(() => {
    const recorded = analysis
      ? painter.record(analysis.subject, analysis.style, size, loupe)
      : undefined;
    setPicture(recorded);
    return () => recorded?.dispose();
  }, [painter, analysis, size, loupe]);
  useEffect(() => painter.dispose, [painter]);

  return <PictureView picture={picture} style={size} />;
};
