import * as enums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import {JsiSkApi} from '@shopify/react-native-skia/lib/commonjs/skia/web';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import type {SkiaKit} from '../../core/thermal/painter';

/** Skia as WebAssembly, on the CPU. The package's root needs React Native. */
export const loadSkia = async (): Promise<SkiaKit> => {
  await LoadSkiaWeb();
  return {
    ...enums,
    // The package declares the same types once for each of its builds.
    Skia: JsiSkApi(globalThis.CanvasKit) as unknown as SkiaKit['Skia'],
  };
};
