// Worked examples that other people published. Each case names its source.
import cases from '../fixtures/published-cases.json';
import { missesOf } from '../support/publishedCases';

test.each(cases)('$id matches its printed values', (published) => {
  expect(missesOf(published)).toEqual([]);
});
