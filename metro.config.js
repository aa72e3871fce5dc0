const {mkdirSync, writeFileSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The viewer is built each time Metro starts, so no bundle holds a stale one.
const VIEWER_MODULE = require.resolve('./viewer/template');
const BUILT_VIEWER = path.join(__dirname, 'viewer/dist/template.json');
mkdirSync(path.dirname(BUILT_VIEWER), {recursive: true});
writeFileSync(BUILT_VIEWER, JSON.stringify(require(VIEWER_MODULE)));

const resolveRequest = (context, moduleName, platform) => {
  const resolution = context.resolveRequest(context, moduleName, platform);
  return resolution.filePath === VIEWER_MODULE
    ? {...resolution, filePath: BUILT_VIEWER}
    : resolution;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
