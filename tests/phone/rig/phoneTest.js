import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLATFORMS } from '../../../scripts/native/tools.js';
import { launch } from './phone.js';

/** A test on a fresh install, which also fails on any error in the app. It runs on both platforms unless one is named. */
export function phoneTest(name, body, options = {}) {
  for (const platform of options.platform ? [options.platform] : PLATFORMS) {
    test(`${platform}: ${name}`, async () => {
      const errors = [];
      try {
        await body(await launch({ ...options, platform, errors }));
      } finally {
        // The app's own error says more than whatever failed after it.
        assert.deepEqual(errors, []);
      }
    });
  }
}
