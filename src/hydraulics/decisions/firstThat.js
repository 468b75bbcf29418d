/** The least whole number from `from` up to `to` that passes a test which every larger one passes too, or `to`. */
export function firstThat(passes, from, to) {
  if (from >= to) return to;
  const middle = Math.floor((from + to) / 2);
  return passes(middle) ? firstThat(passes, from, middle) : firstThat(passes, middle + 1, to);
}
