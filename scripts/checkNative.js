// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const OUT = 'build/native';
const HOST_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HOST_FOLDER}/hermesc`;
const HERMES_VM = `node_modules/hermes-engine-cli/${HOST_FOLDER}/hermes`;
const BROWSER_ONLY = /node_modules.(react-native-web|react-dom|jspdf|svg2pdf\.js)\b|\.web\.js$/;
const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'react-native-gesture-handler',
  'react-native-html-to-pdf',
  'react-native-mail',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
];

const read = (path) => readFileSync(path, 'utf8');
const run = (program, ...args) => execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

function bundle(entry, platform, name) {
  mkdirSync(OUT, { recursive: true });
  const output = `${OUT}/${name}.js`;
  const target = ['--entry-file', entry, '--platform', platform, '--dev', 'false'];
  reactNative(
    'bundle',
    ...target,
    '--assets-dest',
    OUT,
    '--bundle-output',
    output,
    '--sourcemap-output',
    `${output}.map`,
  );
  return output;
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle compiles and holds no browser code`, () => {
    const output = bundle('index.js', platform, platform);
    const { sources } = JSON.parse(read(`${output}.map`));
    assert.ok(sources.some((source) => source.endsWith('CalculatorScreen.js')));
    assert.deepEqual(
      sources.filter((source) => BROWSER_ONLY.test(source)),
      [],
    );
    run(HERMES_COMPILER, '-O', '-w', '-emit-binary', '-out', `${OUT}/${platform}.hbc`, output);
  });
}

test('every native library autolinks on both platforms', () => {
  const { dependencies } = JSON.parse(reactNative('config'));
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);
  assert.deepEqual(linked.map(({ name }) => name).sort(), NATIVE_LIBRARIES);
});

test('the published cases pass on the Hermes VM', () => {
  const output = bundle('scripts/publishedOnHermes.js', 'android', 'published');
  const results = JSON.parse(run(HERMES_VM, '-w', output));
  assert.equal(results.length, JSON.parse(read('tests/fixtures/published-cases.json')).length);
  assert.deepEqual(
    results.filter(({ misses }) => misses.length > 0),
    [],
  );
});

test('both projects carry the fonts', () => {
  const fonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));
  assert.ok(fonts.length > 0);
  for (const name of fonts) {
    assert.ok(
      readFileSync(`assets/fonts/${name}`).equals(readFileSync(`android/app/src/main/assets/fonts/${name}`)),
    );
    assert.ok(read('ios/HydraulicCalculator/Info.plist').includes(`<string>${name}</string>`));
    assert.ok(read('ios/HydraulicCalculator.xcodeproj/project.pbxproj').includes(`${name} in Resources */,`));
  }
});

test('neither the app nor a library asks Android for a permission', () => {
  for (const folder of ['android/app', ...NATIVE_LIBRARIES.map((name) => `node_modules/${name}/android`)]) {
    const manifests = readdirSync(`${folder}/src/main`).filter((name) => name.startsWith('AndroidManifest'));
    for (const name of manifests) assert.doesNotMatch(read(`${folder}/src/main/${name}`), /<uses-permission/);
  }
});
