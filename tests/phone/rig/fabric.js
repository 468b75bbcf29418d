// Stands in for Fabric: keeps the shadow tree that React commits, answers measurements and sends events.
import { descendants, frameOf, isScroller, lineage } from './geometry.js';
import { layOut } from './layout.js';
import { textOf } from './text.js';

export const ROOT_TAG = 1;
const PRIORITIES = { Default: 32, Discrete: 2, Continuous: 8, Idle: 1 << 28 };
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

/** A node is { family, props, children }. Its clones share the family. React sends only the props that changed. */
function clone({ family, props }, children, changes = {}) {
  for (const key in changes) delete family.nativeProps[key];
  const kept = Object.entries({ ...props, ...changes }).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return { family, props: Object.fromEntries(kept), children: [...children] };
}

export function createFabric(model, clock) {
  const rootNode = { family: { tag: ROOT_TAG, name: 'Root' }, children: [] };
  let views, handleEvent;
  let priority = PRIORITIES.Default;
  const viewOf = (node) => views.get(node?.family?.tag ?? node);

  /** As on a phone, an event waits for the task that caused it to end. */
  function send({ handle, tag }, type, payload) {
    clock.after(0, () => {
      priority = /Touch|topChange/.test(type) ? PRIORITIES.Discrete : PRIORITIES.Default;
      handleEvent(handle, type, { target: tag, ...payload });
      priority = PRIORITIES.Default;
    });
  }

  function scrollTo({ family, box, children }, wantedX = 0, wantedY = 0) {
    const contentSize = children.at(-1)?.box ?? box;
    const within = (offset, side) => Math.max(0, Math.min(offset, contentSize[side] - box[side]));
    const [x, y] = [within(wantedX, 'width'), within(wantedY, 'height')];
    if (x === (family.scroll?.x ?? 0) && y === (family.scroll?.y ?? 0)) return;
    family.scroll = { x, y };
    send(family, 'topScroll', { contentOffset: { x, y }, contentSize, layoutMeasurement: box });
  }

  function commit() {
    views = new Map(
      descendants(layOut(rootNode, model, views?.get(ROOT_TAG))).map((view) => [view.family.tag, view]),
    );
    for (const view of views.values()) {
      const { family, props, box } = view;
      if (isScroller(view)) scrollTo(view, family.scroll?.x, family.scroll?.y);
      const wantsInsets = family.name === 'RNCSafeAreaProvider';
      if (!(props.onLayout || wantsInsets) || family.reported === JSON.stringify(box)) continue;
      family.reported = JSON.stringify(box);
      if (props.onLayout) send(family, 'topLayout', { layout: box });
      if (wantsInsets) send(family, 'topInsetsChange', { insets: model.insets, frame: box });
    }
  }

  const rectOf = (node, withTransforms = true) =>
    Object.values(viewOf(node) ? frameOf(viewOf(node), withTransforms ? undefined : () => ({})) : NOWHERE);

  const dom = {
    getBoundingClientRect: rectOf,
    measureInWindow: (node, done) => done(...rectOf(node)),
    measure(node, done) {
      const [[pageX, pageY, width, height], { x, y }] = [rectOf(node), viewOf(node)?.box ?? NOWHERE];
      done(x, y, width, height, pageX, pageY);
    },
    measureLayout(node, ancestor, fail, done) {
      const chain = lineage(viewOf(node));
      if (!chain.includes(viewOf(ancestor))) return fail();
      const along = (axis) =>
        chain.slice(0, chain.indexOf(viewOf(ancestor))).reduce((n, { box }) => n + box[axis], 0);
      return done(along('x'), along('y'), chain[0].box.width, chain[0].box.height);
    },
    setNativeProps({ family }, props) {
      Object.assign(family.nativeProps, props);
      commit();
    },
    linkRootNode(tag, handle) {
      rootNode.family.handle = handle;
      return rootNode;
    },
    isConnected: (node) => Boolean(viewOf(node)),
    getParentNode: (node) => viewOf(node)?.parent?.family.handle,
    getChildNodes: (node) => viewOf(node)?.children.map(({ family }) => family.handle) ?? [],
    getTextContent: (node) => textOf(viewOf(node) ?? node),
  };

  const uiManager = {
    ...dom,
    ...Object.fromEntries(
      Object.entries(PRIORITIES).map(([name, value]) => [`unstable_${name}EventPriority`, value]),
    ),
    unstable_getCurrentEventPriority: () => priority,
    registerEventHandler: (handler) => (handleEvent = handler),
    createNode: (tag, name, root, props, handle) =>
      clone({ family: { tag, name, handle, nativeProps: {} } }, [], props),
    cloneNodeWithNewChildren: (node) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(tag, children) {
      rootNode.children = children;
      commit();
    },
    findShadowNodeByTag_DEPRECATED: viewOf,
    dispatchCommand(node, command, [x, y] = []) {
      if (viewOf(node) && command === 'scrollTo') scrollTo(viewOf(node), x, y);
      if (viewOf(node) && command === 'scrollToEnd') scrollTo(viewOf(node), Infinity, Infinity);
    },
  };

  commit();
  return { uiManager, dom, send, scrollTo, viewOf, root: () => viewOf(ROOT_TAG) };
}
