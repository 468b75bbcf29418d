// Stands in for the native animation driver, which moves views on screen and leaves the shadow tree as it was.
import { FRAME_MS } from '../clock.js';

function interpolate(input, { inputRange, outputRange, extrapolateLeft, extrapolateRight }) {
  let at = 0;
  while (at < inputRange.length - 2 && inputRange[at + 1] < input) at++;
  const [[low, high], [from, to]] = [inputRange.slice(at), outputRange.slice(at)];
  const beyond = (input < low && extrapolateLeft) || (input > high && extrapolateRight);
  if (beyond === 'identity') return input;
  if (beyond === 'clamp' || low === high) return input <= low ? from : to;
  return from + ((to - from) * (input - low)) / (high - low);
}

/** Each gives the value after `ms`, or nothing once the animation is over. */
const CURVES = {
  frames({ frames, toValue }, from, ms) {
    const index = Math.round(ms / FRAME_MS);
    return index < frames.length - 1 ? from + (toValue - from) * frames[index] : undefined;
  },
  // React Native takes an overdamped spring to be critically damped.
  spring({ stiffness, damping, mass, initialVelocity, toValue, ...limits }, from, ms) {
    const natural = Math.sqrt(stiffness / mass);
    const decay = Math.min(natural, damping / (2 * mass));
    const ring = Math.sqrt(natural ** 2 - decay ** 2) || 1e-6;
    const [start, push] = [from - toValue, (initialVelocity + decay * (from - toValue)) / ring];
    const gapAt = (t) => Math.exp(-decay * t) * (start * Math.cos(ring * t) + push * Math.sin(ring * t));
    const gap = gapAt(ms / 1000);
    const speed = Math.abs(gapAt(ms / 1000 + 1e-6) - gap) / 1e-6;
    const isAtRest = speed <= limits.restSpeedThreshold && Math.abs(gap) <= limits.restDisplacementThreshold;
    return isAtRest || (limits.overshootClamping && gap * start < 0) ? undefined : toValue + gap;
  },
};

export function createAnimationDriver(clock, emit) {
  const [nodes, nodeOfView, running, watched] = [new Map(), new Map(), new Map(), new Set()];
  const valuesOf = (tags) =>
    Object.fromEntries(Object.entries(tags).map(([key, tag]) => [key, valueOf(tag)]));
  const fold = (join) => (node) => node.input.map(valueOf).reduce(join);
  const valueOf = (tag) => KINDS[nodes.get(tag)?.type]?.(nodes.get(tag));
  const KINDS = {
    value: ({ value, offset }) => value + offset,
    interpolation: (node) => interpolate(valueOf(node.parent), node),
    addition: fold((a, b) => a + b),
    subtraction: fold((a, b) => a - b),
    multiplication: fold((a, b) => a * b),
    division: fold((a, b) => a / b),
    transform: (node) =>
      node.transforms.map((step) => ({ [step.property]: step.value ?? valueOf(step.nodeTag) })),
    style: ({ style }) => valuesOf(style),
    props: ({ props }) => ({ ...valuesOf(props), ...valueOf(props.style) }),
  };

  function setValue(tag, value) {
    const { offset } = Object.assign(nodes.get(tag) ?? {}, { value });
    if (watched.has(tag)) emit('onAnimatedValueUpdate', { tag, value, offset });
  }

  function startAnimatingNode(id, tag, config, done) {
    const node = nodes.get(tag);
    const from = node.value;
    let startedAt;
    running.set(id, (finished) => {
      running.delete(id);
      clock.after(0, () => done({ finished, value: node.value, offset: node.offset }));
    });
    clock.nextFrame(function step(now) {
      if (!running.has(id)) return;
      const value = CURVES[config.type]?.(config, from, now - (startedAt ??= now));
      setValue(tag, value ?? config.toValue ?? from);
      if (value === undefined) running.get(id)(true);
      else clock.nextFrame(step);
    });
  }

  const module = {
    createAnimatedNode: (tag, config) => nodes.set(tag, { ...config }),
    connectAnimatedNodes: (parent, child) => Object.assign(nodes.get(child), { parent }),
    connectAnimatedNodeToView: (tag, viewTag) => nodeOfView.set(viewTag, tag),
    disconnectAnimatedNodeFromView: (tag, viewTag) =>
      nodeOfView.get(viewTag) === tag && nodeOfView.delete(viewTag),
    startListeningToAnimatedNodeValue: (tag) => watched.add(tag),
    stopListeningToAnimatedNodeValue: (tag) => watched.delete(tag),
    setAnimatedNodeValue: setValue,
    setAnimatedNodeOffset: (tag, offset) => Object.assign(nodes.get(tag), { offset }),
    getValue: (tag, done) => clock.after(0, () => done(valueOf(tag))),
    startAnimatingNode,
    stopAnimation: (id) => running.get(id)?.(false),
    queueAndExecuteBatchedOperations: null,
  };
  const drawnProps = ({ props, family: { tag } }) =>
    nodeOfView.has(tag) ? { ...props, ...valueOf(nodeOfView.get(tag)) } : props;
  return { module, drawnProps };
}
