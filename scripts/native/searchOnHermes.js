/* global print */
// The entry of a bundle that runs on the Hermes VM. The search library splits words with Unicode property escapes.
import { searchMaterials } from '../../src/services/materialSearch';

const QUERIES = ['concrete pipes', 'rip-rap', 'ADS/N-12'];

const bestFor = (query) => searchMaterials(query)[0].materials[0].id;

print(JSON.stringify(Object.fromEntries(QUERIES.map((query) => [query, bestFor(query)]))));
