import {createRequire} from 'node:module';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);
const babel = require('@babel/core');

/** Without Babel's worklet plugin, animated styles freeze and nothing says so. */
export const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        // These would take most of a build's time, and in a browser only their callers need the plugin.
        exclude: /node_modules.(react-native-reanimated|@shopify)/,
      },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    handler: async (source, filename) => {
      const {code} = await babel.transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        compact: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [require('react-native-worklets/plugin'), {omitNativeOnlyData: true}],
        ],
      });
      return code;
    },
  },
};
