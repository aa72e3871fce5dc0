import {Canvas, Picture} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {Size} from '../../../core/thermal/grid';
import {scaleFor} from '../../../core/thermal/scale';
import {useInFront} from '../../../helpers/navigation';
import {useServices, useStoreSelector} from '../../../store/hooks';
import {selectLive, selectPalette} from '../../../store/live';
import {selectLimits} from '../../../store/settings';
import {createReel} from './reel';

/** Draws each frame straight into the canvas, without a React render. */
export const LivePicture: FC<Size> = ({width, height}) => {
  const {host, session} = useServices();
  const {mode, scale} = useStoreSelector(selectLive);
  const palette = useStoreSelector(selectPalette);
  const {range} = useStoreSelector(selectLimits);
  const inFront = useInFront();
  const [reel] = useState(() => createReel(host.skia));
  const picture = useSharedValue(reel.blank);

  useEffect(() => {
    if (!inFront) {
      return;
    }
    let request: number | undefined;
    const draw = () => {
      request = undefined;
      const {frame} = session;
      if (frame) {
        const style = {mode, palette, scale: scaleFor(scale, frame, range)};
        picture.value = reel.record(frame, style, {width, height});
      }
    };
    // Frames that come faster than the screen can draw them are dropped.
    const drawSoon = () => (request ??= requestAnimationFrame(draw));
    drawSoon();
    const unsubscribe = session.subscribe(drawSoon);
    return () => {
      unsubscribe();
      if (request !== undefined) {
        cancelAnimationFrame(request);
      }
    };
  }, [
    session,
    reel,
    picture,
    mode,
    palette,
    scale,
    range,
    width,
    height,
    inFront,
  ]);

  useEffect(() => reel.dispose, [reel]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
};

const styles = StyleSheet.create({canvas: {flex: 1}});
