// Where views are. `propsOf` picks the truth: the shadow tree's, which JavaScript measures, or the screen's, which
// also holds what the native animation driver has done since. Rotation and skew are ignored.
export const isModal = (view) => /ModalHostView/.test(view.family.name);
export const isScroller = (view) => /ScrollView$/.test(view.family.name);
export const isHidden = (props) => props.display === 'none' || props.activityState === 0;
export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const clipsChildren = (view) => isScroller(view) || view.props.overflow === 'hidden';

/** The view and all within it, in drawing order, less the branches that `isSkipped`. */
export function descendants(view, isSkipped, found = []) {
  if (isSkipped?.(view)) return found;
  found.push(view);
  for (const child of view.children) descendants(child, isSkipped, found);
  return found;
}

/** The view, and those around it up to its window. */
export const lineage = (view) =>
  view ? [view, ...(isModal(view) ? [] : lineage(view.paragraph ?? view.parent))] : [];

export function frameOf(view, propsOf = ({ props }) => props) {
  let [x, y, { width, height }] = [0, 0, view.box];
  for (const outer of lineage(view).filter((each) => !isModal(each))) {
    const { box, parent } = outer;
    for (const step of [...(propsOf(outer).transform ?? [])].reverse()) {
      const [scaleX, scaleY] = [step.scaleX ?? step.scale ?? 1, step.scaleY ?? step.scale ?? 1];
      x = (x - box.width / 2) * scaleX + box.width / 2 + (step.translateX ?? 0);
      y = (y - box.height / 2) * scaleY + box.height / 2 + (step.translateY ?? 0);
      [width, height] = [width * scaleX, height * scaleY];
    }
    x += box.x - (parent?.family.scroll?.x ?? 0);
    y += box.y - (parent?.family.scroll?.y ?? 0);
  }
  return { x, y, width, height };
}

function overlapOf(a, b) {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const [right, bottom] = [Math.min(a.x + a.width, b.x + b.width), Math.min(a.y + a.height, b.y + b.height)];
  return { x, y, width: right - x, height: bottom - y };
}

/** The part of `area` in which the view could be seen, through all the views that clip it. */
export const openingOf = (view, area, propsOf) =>
  lineage(view)
    .slice(1)
    .filter(clipsChildren)
    .map((outer) => frameOf(outer, propsOf))
    .reduce(overlapOf, area);

/** To half a point, since layout rounds to pixels. */
export function isWithin(inner, outer) {
  const { width, height } = overlapOf(inner, outer);
  return width > inner.width - 0.5 && height > inner.height - 0.5;
}

/** The view that a finger at this point lands on. */
export function hitTest(root, { x: pointX, y: pointY }, propsOf) {
  function search(view) {
    const props = propsOf(view);
    if (isHidden(props) || props.pointerEvents === 'none' || view.family.name === 'RCTRawText')
      return undefined;
    const { x, y, width, height } = frameOf(view, propsOf);
    const beyond = {
      left: x - pointX,
      top: y - pointY,
      right: pointX - x - width,
      bottom: pointY - y - height,
    };
    const slop = (side) => props.hitSlop?.[side] ?? (Number(props.hitSlop) || 0);
    const isInside = Object.entries(beyond).every(([side, distance]) => distance <= slop(side));
    if (!isInside && clipsChildren(view)) return undefined;
    const layers = view.children.toSorted((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
    const inner =
      props.pointerEvents !== 'box-only' && layers.reduceRight((hit, child) => hit ?? search(child), null);
    return inner || (isInside && props.pointerEvents !== 'box-none' ? view : undefined);
  }
  return search(descendants(root).findLast(isModal) ?? root);
}
