import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundlePath, HERMES_COMPILER, PLATFORMS, read, run } from '../../scripts/native/tools.js';

const BROWSER_ONLY = /node_modules.(react-native-web|react-dom|pdfmake|jspdf|svg2pdf\.js)\b|\.web\.js$/;

for (const platform of PLATFORMS) {
  test(`${platform}: the release bundle compiles for Hermes and holds no browser code`, () => {
    const path = bundlePath(platform);
    const { sources } = JSON.parse(read(`${path}.map`));
    assert.ok(sources.some((source) => source.endsWith('CalculatorScreen.js')));
    assert.deepEqual(
      sources.filter((source) => BROWSER_ONLY.test(source)),
      [],
    );
    run(HERMES_COMPILER, '-O', '-w', '-emit-binary', '-out', `${path}.hbc`, path);
  });
}
