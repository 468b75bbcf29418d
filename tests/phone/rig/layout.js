// Lays out a committed shadow tree with Yoga, set up as React Native sets it up.
import Yoga, { Align, BoxSizing, Display, Edge, Errata, FlexDirection, Gutter } from 'yoga-layout';
import { Justify, MeasureMode, Overflow, PositionType, Wrap } from 'yoga-layout';
import { isModal } from './geometry.js';
import { paragraphWords, TEXT_PROPS, typeset } from './text.js';

const pascal = (word) =>
  word.replace('nowrap', 'no-wrap').replace(/(?:^|-)(.)/g, (_, first) => first.toUpperCase());

const SETTERS = {
  position: (yoga, value) => yoga.setPositionType(PositionType[pascal(value)]),
  gap: (yoga, value) => yoga.setGap(Gutter.All, value),
  rowGap: (yoga, value) => yoga.setGap(Gutter.Row, value),
  columnGap: (yoga, value) => yoga.setGap(Gutter.Column, value),
};
const AMOUNTS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
for (const key of AMOUNTS.split(' ')) {
  const setter = `set${pascal(key)}`;
  SETTERS[key] = (yoga, value) => yoga[setter](value);
}
const CHOICES = [
  ...Object.entries({ alignContent: Align, alignItems: Align, alignSelf: Align, justifyContent: Justify }),
  ...Object.entries({ flexDirection: FlexDirection, flexWrap: Wrap }),
  ...Object.entries({ boxSizing: BoxSizing, display: Display, overflow: Overflow }),
];
for (const [key, names] of CHOICES)
  SETTERS[key] = (yoga, value) => yoga[`set${pascal(key)}`](names[pascal(value)]);
const SIDES = 'Left Top Right Bottom Start End Horizontal Vertical :All Inline:Horizontal Block:Vertical';
for (const entry of `${SIDES} InlineStart:Start InlineEnd:End BlockStart:Top BlockEnd:Bottom`.split(' ')) {
  const [side, edge = side] = entry.split(':');
  SETTERS[`margin${side}`] = (yoga, value) => yoga.setMargin(Edge[edge], value);
  SETTERS[`padding${side}`] = (yoga, value) => yoga.setPadding(Edge[edge], value);
  SETTERS[`border${side}Width`] = (yoga, value) => yoga.setBorder(Edge[edge], value);
  SETTERS[side === edge ? side.toLowerCase() : `inset${side}`] = (yoga, value) =>
    yoga.setPosition(Edge[edge], value);
}

const AFFECTS_LAYOUT = new Set([...Object.keys(SETTERS), ...TEXT_PROPS]);

function viewFor(node, parent, { width, height }) {
  const { family } = node;
  const view = { family, parent, props: { ...node.props, ...family.nativeProps } };
  if (isModal(view)) Object.assign(view.props, { position: 'absolute', width, height });
  if (/TextInput/.test(family.name) && !view.props.multiline) view.props.numberOfLines = 1;
  view.paragraph = parent?.words ? parent : parent?.paragraph;
  if (family.name === 'RCTRawText' && !view.paragraph)
    throw new Error(`"${node.props.text}" is outside <Text>`);
  if (!view.paragraph && /^RCTText$|TextInput/.test(family.name)) view.words = paragraphWords(node);
  view.children = node.children.map((child) => viewFor(child, view, { width, height }));
  return view;
}

function agrees(props, others) {
  for (const key in props) if (props[key] !== others[key] && AFFECTS_LAYOUT.has(key)) return false;
  return true;
}

/** Takes over the boxes of the `earlier` view, and says whether they all still hold. */
function keepsBoxes(view, earlier) {
  view.box = earlier?.box;
  return (
    view.family === earlier?.family &&
    view.children.length === earlier.children.length &&
    agrees(view.props, earlier.props) &&
    agrees(earlier.props, view.props) &&
    view.children.every((child, index) => keepsBoxes(child, earlier.children[index]))
  );
}

/** Gives the root view. A view is { family, props, parent, children, box }, with its box in its parent. */
export function layOut(rootNode, model, earlierRoot) {
  const root = viewFor(
    { ...rootNode, props: { width: model.width, height: model.height, overflow: 'hidden' } },
    undefined,
    model,
  );
  // Most commits only repaint, as each frame of the water's rise does.
  if (!keepsBoxes(root, earlierRoot)) runYoga(root, model);
  return root;
}

function runYoga(root, { width, height, scale }) {
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(scale);
  const toPixel = (length) => Math.ceil(length * scale - 1e-6) / scale;

  function addYoga(parent, style) {
    const yoga = Yoga.Node.create(config);
    for (const key in style) SETTERS[key]?.(yoga, style[key]);
    parent?.insertChild(yoga, parent.getChildCount());
    return yoga;
  }

  function measureAsText({ yoga, words, props, parent }) {
    if ((props.alignSelf ?? parent.props.alignItems) === 'baseline') {
      // Yoga's JavaScript binding has no baseline function, so a strut that takes no room stands on the baseline.
      const { baseline } = typeset(words, Infinity, props);
      addYoga(yoga, { height: baseline, marginBottom: -baseline });
      yoga = addYoga(yoga, {});
    }
    yoga.setMeasureFunc((room, mode) => {
      const set = typeset(words, mode === MeasureMode.Undefined ? Infinity : room, props);
      return { width: toPixel(set.width), height: toPixel(set.height) };
    });
  }

  function build(view) {
    view.yoga = addYoga(view.parent?.yoga, view.props);
    if (view.words) measureAsText(view);
    else view.children.forEach(build);
  }

  function read(view) {
    const { yoga, paragraph, family } = view;
    if (yoga) {
      const { left, top, width, height } = yoga.getComputedLayout();
      view.box = { x: left, y: top, width, height };
    } else view.box = spanBox(paragraph, family.tag);
    view.children.forEach(read);
  }

  build(root);
  root.yoga.calculateLayout(width, height);
  read(root);
  root.yoga.freeRecursive();
  config.free();
}

/** A nested Text has no view on a phone. Its box here is that of its letters, in its paragraph. */
function spanBox({ yoga, words, props, box }, tag) {
  const inset = (edge) => yoga.getComputedPadding(edge) + yoga.getComputedBorder(edge);
  const set = typeset(words, box.width - inset(Edge.Left) - inset(Edge.Right), props);
  const own = set.placed
    .filter(({ word }) => word.tags.includes(tag))
    .map(({ word, x, y }) => ({ ...word, x, y }));
  if (own.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  const [x, y] = [Math.min(...own.map((word) => word.x)), own[0].y];
  const width = Math.max(...own.map((word) => word.x + word.width)) - x;
  const height = Math.max(...own.map((word) => word.y + word.ascent + word.descent)) - y;
  return { x: x + inset(Edge.Left), y: y + inset(Edge.Top), width, height };
}
