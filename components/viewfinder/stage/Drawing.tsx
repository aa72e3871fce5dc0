import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useMemo, useState} from 'react';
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

/**
 * The view takes its own hold on a picture as it gets it, on this thread. So the
 * one before can be disposed of at once, however far behind the UI thread is.
 */
export const Drawing: FC<DrawingProps> = ({size, loupe}) => {
  // Not a prop: in a debug build React would compare its photo byte by byte.
  const analysis = useViewed(viewfinder => viewfinder.analysis);
  const {skia} = useServices().host;
  const [painter] = useState(() => createPainter(skia));
  const picture = useMemo(
    () =>
      analysis && painter.record(analysis.subject, analysis.style, size, loupe),
    [painter, analysis, size, loupe],
  );
  useEffect(() => () => picture?.dispose(), [picture]);
  useEffect(() => painter.dispose, [painter]);
  return <SkiaPictureView picture={picture ?? undefined} style={size} />;
};
