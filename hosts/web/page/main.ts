import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import skiaWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {messageOf} from '../../../core/errors';
import {keepStorageAlive} from '../adapters/keepStorageAlive';
import {mountApp} from './mount';
import {showNotice} from './notice';
import {takeTabLock} from './tabLock';

const start = async (): Promise<void> => {
  await takeTabLock(() =>
    showNotice(
      'Open in another tab',
      'Only one tab at a time can use the stored projects. Close the other tab, and this one will go on by itself.',
    ),
  );
  // Asks the browser not to evict the only copy of the projects.
  void navigator.storage.persist();
  keepStorageAlive();
  await Promise.all([
    LoadSkiaWeb({locateFile: () => skiaWasm}),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  // Skia's modules read the loaded CanvasKit as they are imported.
  await import('app-entry');
  mountApp();
};

start().catch(error => {
  showNotice('The app could not start', messageOf(error));
  reportError(error);
});
