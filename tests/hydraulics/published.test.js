// Worked examples that other people published, and some runs of EPA SWMM. Each case names its source.
import designCases from '../fixtures/design-cases.json';
import detailCases from '../fixtures/detail-cases.json';
import cases from '../fixtures/published-cases.json';
import { missesOf } from '../support/publishedCases';

test.each([...cases, ...designCases, ...detailCases])('$id matches its printed values', (published) => {
  expect(missesOf(published)).toEqual([]);
});
