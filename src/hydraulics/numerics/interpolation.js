/** Linear between the points of a rising list of `xs`, with the end values held. `yAt` takes an index. */
export function interpolate(xs, x, yAt) {
  const above = xs.findIndex((point) => point > x);
  if (above <= 0) return yAt(above === 0 ? 0 : xs.length - 1);
  const share = (x - xs[above - 1]) / (xs[above] - xs[above - 1]);
  return (1 - share) * yAt(above - 1) + share * yAt(above);
}
