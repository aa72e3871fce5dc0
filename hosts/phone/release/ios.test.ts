import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {parse as parseProject} from 'xcode/lib/parser/pbxproj';
import {ROOT} from '../../../testing/needs';

const IOS = path.join(ROOT, 'ios');
const read = file => readFileSync(path.join(IOS, file), 'utf8');
const unquote = text => text.replace(/^"|"$/g, '');

const info = plist.parse(read('ThermalInspection/Info.plist'));
const {objects} = parseProject(
  read('ThermalInspection.xcodeproj/project.pbxproj'),
).project;
const section = name => Object.values(objects[name]).filter(entry => entry.isa);

/** The files that a build phase takes, from the ios folder. */
const filesOf = phase =>
  section(phase)[0].files.map(({value}) =>
    unquote(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path),
  );

test('each permission is explained, and there is no other', () => {
  const reasons = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSBluetoothAlwaysUsageDescription: expect.stringContaining('handheld'),
    NSLocalNetworkUsageDescription: expect.stringContaining('handheld'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('GPS'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('never'),
  });
});

test.each([
  'UIBackgroundModes',
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
  'NSUbiquitousContainers',
  'RCTAsyncStorageExcludeFromBackup',
])('%s is not set, as it could let data out', key => {
  expect(info).not.toHaveProperty(key);
});

test('the privacy manifest is bundled, and declares no collection or tracking', () => {
  const manifest = 'ThermalInspection/PrivacyInfo.xcprivacy';
  expect(filesOf('PBXResourcesBuildPhase')).toContain(manifest);
  expect(plist.parse(read(manifest))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the only entitlements are those for joining the handheld’s Wi-Fi', () => {
  expect(
    Object.keys(
      plist.parse(
        read('../modules/vendor-camera/ios/withSdk/Handheld.entitlements'),
      ),
    ),
  ).toEqual([
    'com.apple.developer.networking.HotspotConfiguration',
    'com.apple.developer.networking.wifi-info',
  ]);
});

test('the project names no team, profile or entitlements of its own', () => {
  const settings = section('XCBuildConfiguration').flatMap(({buildSettings}) =>
    Object.keys(buildSettings),
  );
  expect(settings).toContain('PRODUCT_BUNDLE_IDENTIFIER');
  expect(settings.join()).not.toMatch(
    /DEVELOPMENT_TEAM|PROVISIONING_PROFILE|ENTITLEMENTS/,
  );
});

test('every file that the project builds or bundles is there', () => {
  const files = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].flatMap(
    filesOf,
  );
  expect(files).toContain('ThermalInspection/AppDelegate.swift');
  expect(files.filter(file => !existsSync(path.join(IOS, file)))).toEqual([]);
});

test('the fonts that are declared are those that are bundled', () => {
  const bundled = filesOf('PBXResourcesBuildPhase')
    .filter(file => file.endsWith('.ttf'))
    .map(file => path.basename(file));
  // The icon font's pod bundles it.
  expect(info.UIAppFonts).toEqual([...bundled, 'MaterialDesignIcons.ttf']);
});

test('the app has the scene delegate without which iOS 27 will not launch it', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, name] = /class (\w+):.*UIWindowSceneDelegate/.exec(
    read('ThermalInspection/AppDelegate.swift'),
  );
  expect(scene.UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${name}`);
});

test('the navigation library is left to style the status bar', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});
