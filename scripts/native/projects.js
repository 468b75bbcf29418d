import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { NATIVE_LIBRARIES, reactNative, read } from './tools.js';

const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/HydraulicCalculator/Info.plist');

const plistValue = (key) => plist.split(`<key>${key}</key>`)[1]?.split('<key>')[0].trim() ?? '';

test('every native library autolinks on both platforms', () => {
  const { dependencies } = JSON.parse(reactNative('config'));
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);
  assert.deepEqual(linked.map(({ name }) => name).sort(), NATIVE_LIBRARIES);
});

test('both projects carry the fonts', () => {
  const fonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));
  assert.ok(fonts.length > 0);
  for (const name of fonts) {
    assert.ok(
      readFileSync(`assets/fonts/${name}`).equals(readFileSync(`android/app/src/main/assets/fonts/${name}`)),
    );
    assert.ok(plist.includes(`<string>${name}</string>`));
    assert.ok(read('ios/HydraulicCalculator.xcodeproj/project.pbxproj').includes(`${name} in Resources */,`));
  }
});

test('neither the app nor a library asks Android for a permission', () => {
  for (const folder of ['android/app', ...NATIVE_LIBRARIES.map((name) => `node_modules/${name}/android`)]) {
    const manifests = readdirSync(`${folder}/src/main`).filter((name) => name.startsWith('AndroidManifest'));
    for (const name of manifests) assert.doesNotMatch(read(`${folder}/src/main/${name}`), /<uses-permission/);
  }
});

test('both platforms back up saved calculations', () => {
  assert.match(manifest, /android:allowBackup="true"/);
  assert.equal(plistValue('RCTAsyncStorageExcludeFromBackup'), '<false/>');
  const sceneDelegate = read('ios/HydraulicCalculator/SceneDelegate.swift');
  assert.match(sceneDelegate, /func sceneWillResignActive[^}]*includeStorageInBackups\(\)/);
  assert.match(sceneDelegate, /isExcludedFromBackup = false/);
});

test('Android can see mail apps', () => {
  for (const action of ['SENDTO', 'VIEW'])
    assert.match(
      manifest,
      new RegExp(`<queries>.*action.${action}" />\\s*<data android:scheme="mailto".*</queries>`, 's'),
    );
});

test('Android can share from both of its cache folders', () => {
  const [, name] = read('node_modules/react-native-share/android/src/main/AndroidManifest.xml').match(
    /"@xml\/(\w+)"/,
  );
  const paths = read(`android/app/src/main/res/xml/${name}.xml`);
  assert.match(paths, /<cache-path /);
  assert.match(paths, /<external-cache-path /);
});

test('the Podfile raises the deployment target of every pod target', () => {
  assert.match(
    read('ios/Podfile'),
    /post_install.*pods_project\.targets.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  );
});

test('iOS has the photo library strings that the App Store asks of react-native-share', () => {
  for (const key of ['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription'])
    assert.match(plistValue(key), /^<string>.+<\/string>$/);
});

test('phones rotate', () => {
  for (const orientation of ['Portrait', 'LandscapeLeft', 'LandscapeRight'])
    assert.ok(
      plistValue('UISupportedInterfaceOrientations').includes(`>UIInterfaceOrientation${orientation}<`),
    );
  assert.doesNotMatch(manifest, /screenOrientation/);
});
