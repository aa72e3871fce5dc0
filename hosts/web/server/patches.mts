import type {Plugin} from 'vite';
import type {Patch} from './sqlitePatches.mts';
import {SQLITE_PATCHES} from './sqlitePatches.mts';

const PATCHES: Patch[] = [
  ...SQLITE_PATCHES,
  // On a desktop the app's window is the body, a phone-wide column.
  {
    file: 'react-native-web/dist/exports/Dimensions/index.js',
    find: 'Math.round(visualViewport.width * visualViewport.scale)',
    replacement: 'document.body.clientWidth',
  },
  {
    file: 'react-native-web/dist/exports/UIManager/index.js',
    find: 'callback(left, top, width, height)',
    replacement:
      'callback(left - document.body.offsetLeft, top, width, height)',
  },
  // The bottom sheet's inputs call this on blur, by its newer name.
  {
    file: 'react-native-web/dist/modules/TextInputState/index.js',
    find: 'currentlyFocusedField() {',
    replacement:
      'currentlyFocusedInput() { return this.currentlyFocusedField(); }, $&',
  },
  // A browser sends the caret to the end when a field does not take an edit.
  {
    file: 'react-native-web/dist/exports/TextInput/index.js',
    find: 'var text = hostNode.value;',
    replacement: `$& var fromEnd = text.length - hostNode.selectionEnd;
      queueMicrotask(() => {
        var caret = Math.max(0, hostNode.value.length - fromEnd);
        if (hostNode.value !== text) hostNode.setSelectionRange(caret, caret);
      });`,
  },
  // Paper's dialogs close on Back only where it expects a `BackHandler`.
  {
    file: 'react-native-paper/lib/module/utils/BackHandler/BackHandler.js',
    find: /^[^]*export const BackHandler[^]*$/,
    replacement: "export {BackHandler} from 'react-native';",
  },
];

/** Mends libraries as they are bundled. A patch that no longer fits is an error. */
export const createPatchPlugins = (): {apply: Plugin; verify: Plugin} => {
  const pending = new Set(PATCHES);
  return {
    apply: {
      name: 'apply-patches',
      enforce: 'pre',
      transform: (code, id) => {
        const patches = PATCHES.filter(({file}) => id.endsWith(file));
        let patched = code;
        for (const patch of patches) {
          const before = patched;
          patched = before.replace(patch.find, patch.replacement);
          if (patched === before) {
            throw new Error(`The patch of ${patch.file} no longer fits.`);
          }
          pending.delete(patch);
        }
        return patches.length ? patched : null;
      },
    },
    verify: {
      name: 'verify-patches',
      generateBundle: () => {
        for (const {file} of pending) {
          throw new Error(`${file} needs a patch, but is no longer bundled.`);
        }
      },
    },
  };
};
