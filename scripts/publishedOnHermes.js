/* global print */
// The entry of a bundle that checkNative.js runs on the Hermes VM.
import cases from '../tests/fixtures/published-cases.json';
import { missesOf } from '../tests/support/publishedCases.js';

print(JSON.stringify(cases.map((published) => ({ id: published.id, misses: missesOf(published) }))));
