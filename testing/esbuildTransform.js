const {transformSync} = require('esbuild');

/** Many times faster than Babel, for libraries that need none of its plugins. */
module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: /\.tsx?$/.exec(file)?.[0].slice(1) ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
    }),
};
