// What can be read off the screen. An `id` is a test id, or the accessibility label of a view that has none.
import { descendants, frameOf, isHidden, isWithin, lineage, openingOf } from './geometry.js';
import { textOf } from './text.js';

const isParagraph = (view) => view.family.name === 'RCTText';
const isSvgShape = (view) => /^RNSVG(?!SvgView)/.test(view.family.name);

const wordsIn = (view) =>
  view.paragraph
    ? textOf(view)
    : descendants(view)
        .filter(({ words }) => words)
        .map(textOf)
        .join(' ');
const tidy = (text) => text.replace(/[\s\u200b]+/g, ' ').trim();

export function createScreen({ width, height, insets }, { fabric, drawnProps }) {
  const safeArea = {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
  const shown = () => descendants(fabric.root(), (view) => isHidden(drawnProps(view)));
  const lookUp = (id) => shown().findLast(({ props }) => (props.testID ?? props.accessibilityLabel) === id);
  const allText = () => tidy(shown().filter(isParagraph).map(textOf).join(' '));

  function find(id) {
    const view = lookUp(id);
    if (!view) throw new Error(`There is no ${id} on a screen that says: ${allText()}`);
    return view;
  }

  const has = (id) => Boolean(lookUp(id));
  const text = (id) => (id ? tidy(wordsIn(find(id))) : allText());
  const value = (key) => (has(`value-${key}`) ? text(`value-${key}`) : '');
  const label = (id) => find(id).props.accessibilityLabel;
  const frame = (id) => frameOf(find(id), drawnProps);
  const opening = (id) => openingOf(find(id), safeArea, drawnProps);

  function describe(view) {
    const { testID = '', text: words } = view.props;
    const place = Object.values(frameOf(view, drawnProps)).map((length) => +length.toFixed(1));
    return [' '.repeat(lineage(view).length), view.family.name, testID, ...place, JSON.stringify(words)].join(
      ' ',
    );
  }

  const readings = {
    has,
    /** Of one element, or of the whole screen. */
    text,
    value,
    values: (...keys) => keys.map(value),
    label,
    role: (key) => label(`field-${key}`).split(', ').pop(),
    isDisabled: (id) => Boolean(find(id).props.accessibilityState?.disabled),
    /** As the native view has them. */
    props: (id) => drawnProps(find(id)),
    /** Where it is drawn now: { x, y, width, height }. */
    frame,
    frames() {
      const named = shown().filter((view) => view.props.testID && !isSvgShape(view));
      return Object.fromEntries(named.map((view) => [view.props.testID, frameOf(view, drawnProps)]));
    },
    /** The part of the screen in which it could be seen: inside the insets, and inside its scroll view. */
    opening,
    isInView: (id) => has(id) && isWithin(frame(id), opening(id)),
    /** Every view with its frame, one a line. */
    dump: () => shown().map(describe).join('\n'),
  };
  return { find, readings };
}
