/**
 * The least whole number above `from`, and at most `to`, that passes a test, or undefined. It strides out from `from`
 * and then halves, so the test need only go on passing for a while, and not for every larger number.
 */
export function nearestThat(passes, from, to) {
  let failed = from;
  let passed;
  for (let stride = 1; passed === undefined; stride = Math.ceil(stride * 1.6)) {
    if (failed >= to) return undefined;
    const trial = Math.min(failed + stride, to);
    if (passes(trial)) passed = trial;
    else failed = trial;
  }
  while (passed - failed > 1) {
    const middle = Math.floor((failed + passed) / 2);
    if (passes(middle)) passed = middle;
    else failed = middle;
  }
  return passed;
}
