import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';
import {ROOT} from '../../../testing/needs';

const APP = 'android/app/src';
const MODULE = 'modules/vendor-camera/android';

const read = file => readFileSync(path.resolve(ROOT, file), 'utf8');
const elements = (file, tag) => [
  ...new DOMParser()
    .parseFromString(read(file), 'text/xml')
    .getElementsByTagName(tag),
];

const {dependencies} = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config', '--platform', 'android'],
    {cwd: ROOT, encoding: 'utf8'},
  ),
);

const LIBRARY_MANIFESTS = Object.values(dependencies)
  .flatMap(({platforms}) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(name =>
      path.join(platforms.android.sourceDir, 'src/main', name),
    ),
  )
  .filter(existsSync);

/** What Gradle's merger leaves of these manifests and of the linked libraries'. */
const permissionsWith = (...manifests) => {
  const entries = [
    ...manifests,
    `${APP}/main/AndroidManifest.xml`,
    ...LIBRARY_MANIFESTS,
  ].flatMap(file => [
    ...elements(file, 'uses-permission'),
    ...elements(file, 'uses-permission-sdk-23'),
  ]);
  const nameOf = entry => entry.getAttribute('android:name').split('.').pop();
  const names = new Set(entries.map(nameOf));
  entries
    .filter(entry => entry.getAttribute('tools:node') === 'remove')
    .forEach(entry => names.delete(nameOf(entry)));
  return [...names].sort();
};

const LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

test('a release without FLIR’s SDK may use only the location', () => {
  expect(LIBRARY_MANIFESTS.join()).toContain('react-native-fs');
  expect(
    permissionsWith(`${APP}/releaseWithoutSdk/AndroidManifest.xml`),
  ).toEqual(LOCATION);
});

test('FLIR’s SDK adds only what the handheld needs', () => {
  expect(permissionsWith(`${MODULE}/src/withSdk/AndroidManifest.xml`)).toEqual([
    ...LOCATION,
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH_SCAN',
    'CHANGE_NETWORK_STATE',
    'CHANGE_WIFI_STATE',
    'INTERNET',
    'NEARBY_WIFI_DEVICES',
  ]);
});

test('with FLIR’s SDK, a phone must have OpenGL ES 3.0 and nothing else', () => {
  const required = elements(
    `${MODULE}/src/withSdk/AndroidManifest.xml`,
    'uses-feature',
  ).filter(feature => feature.getAttribute('android:required') !== 'false');
  expect(
    required.map(feature => feature.getAttribute('android:glEsVersion')),
  ).toEqual(['0x00030000']);
});

test('nothing is backed up, or moved to a new phone', () => {
  const [application] = elements(
    `${APP}/main/AndroidManifest.xml`,
    'application',
  );
  expect(application.getAttribute('android:allowBackup')).toBe('false');

  const rules = application.getAttribute('android:dataExtractionRules');
  for (const way of ['cloud-backup', 'device-transfer']) {
    const [section] = elements(`${APP}/main/res/${rules.slice(1)}.xml`, way);
    const excluded = [...section.getElementsByTagName('exclude')].map(
      rule => `${rule.getAttribute('domain')}/${rule.getAttribute('path')}`,
    );
    expect(excluded).toEqual(
      expect.arrayContaining([
        'root/.',
        'file/.',
        'database/.',
        'sharedpref/.',
      ]),
    );
  }
});

test('the one provider serves the exports, and nothing else', () => {
  const providers = [
    `${APP}/main/AndroidManifest.xml`,
    ...LIBRARY_MANIFESTS,
  ].flatMap(file => elements(file, 'provider'));
  expect(providers).toHaveLength(1);
  const resource = providers[0]
    .getElementsByTagName('meta-data')[0]
    .getAttribute('android:resource');

  const [, ...served] = elements(
    `${APP}/main/res/${resource.slice(1)}.xml`,
    '*',
  );
  expect(
    served.map(entry => [entry.tagName, entry.getAttribute('path')]),
  ).toEqual([['files-path', 'inspections/exports/']]);
});

test('no signing password is in the project', () => {
  expect(read('android/gradle.properties')).not.toMatch(/PASSWORD/i);
});
