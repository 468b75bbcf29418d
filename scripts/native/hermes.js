// The solver and the roughness search, each bundled alone and run on a Hermes VM.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundle, HERMES_VM, read, run } from './tools.js';

test('the published cases pass on the Hermes VM', async () => {
  const output = await bundle('scripts/publishedOnHermes.js', 'android', 'published');
  const results = JSON.parse(run(HERMES_VM, '-w', output));
  assert.equal(results.length, JSON.parse(read('tests/fixtures/published-cases.json')).length);
  assert.deepEqual(
    results.filter(({ misses }) => misses.length > 0),
    [],
  );
});

test('the roughness search runs on the Hermes VM', async () => {
  const output = await bundle('scripts/native/searchOnHermes.js', 'android', 'search');
  assert.deepEqual(JSON.parse(run(HERMES_VM, '-w', output)), {
    'concrete pipes': 'concrete-pipe-or-culvert',
    'rip-rap': 'riprap-dumped',
    'ADS/N-12': 'hdpe-smooth-interior',
  });
});
