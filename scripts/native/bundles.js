import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import { test } from 'node:test';
import { reactNative, read, run } from './tools.js';

const OUT = 'build/native';
const HOST_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HOST_FOLDER}/hermesc`;
const HERMES_VM = `node_modules/hermes-engine-cli/${HOST_FOLDER}/hermes`;
const BROWSER_ONLY = /node_modules.(react-native-web|react-dom|pdfmake|jspdf|svg2pdf\.js)\b|\.web\.js$/;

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

test('the published cases pass on the Hermes VM', () => {
  const output = bundle('scripts/publishedOnHermes.js', 'android', 'published');
  const results = JSON.parse(run(HERMES_VM, '-w', output));
  assert.equal(results.length, JSON.parse(read('tests/fixtures/published-cases.json')).length);
  assert.deepEqual(
    results.filter(({ misses }) => misses.length > 0),
    [],
  );
});

test('the roughness search runs on the Hermes VM', () => {
  const output = bundle('scripts/native/searchOnHermes.js', 'android', 'search');
  assert.deepEqual(JSON.parse(run(HERMES_VM, '-w', output)), {
    'concrete pipes': 'concrete-pipe-or-culvert',
    'rip-rap': 'riprap-dumped',
    'ADS/N-12': 'hdpe-smooth-interior',
  });
});
