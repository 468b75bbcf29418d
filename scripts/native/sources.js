// What works in a browser and in Jest, and is reported to go wrong on a phone.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { read } from './tools.js';

const BARRED = {
  adjustsFontSizeToFit: /adjustsFontSizeToFit/,
  "display: 'none'": /\bdisplay['"]?\s*:[^,;}\n]*\bnone\b/,
};
const COMMENTS = /\/\*[^]*?\*\/|(^|\s)\/\/.*/g;

const phoneSources = readdirSync('src', { recursive: true })
  .filter((name) => name.endsWith('.js') && !name.endsWith('.web.js'))
  .map((name) => `src/${name}`);

for (const [name, pattern] of Object.entries(BARRED)) {
  test(`no phone source uses ${name}`, () => {
    const users = phoneSources.filter((path) => pattern.test(read(path).replace(COMMENTS, '')));
    assert.deepEqual(users, []);
  });
}
