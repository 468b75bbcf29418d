// A phone without an SDK, driven by test id. Await whatever takes time; readings are immediate.
import { stepsBy } from '../../support/steps.js';
import { boot } from './boot.js';
import { centreOf, frameOf, isScroller, lineage } from './geometry.js';
import { createScreen } from './screen.js';

const HOLD_MS = 50;
// Longer than a double tap, a transition and the water's rise.
const SETTLE_MS = 1000;
const SWIPE_STEPS = 10;

const USUAL_SCREENS = {
  ios: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  android: { width: 360, height: 800, insets: { top: 24, bottom: 48 } },
};
const USUAL_SETTINGS = { scale: 3, apiLevel: 35, colorScheme: 'light', reducesMotion: false };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A test may change these at any time. `pdf` may also be 'fails' or 'hangs', and `share` 'fails' or 'cancels'. */
const USUAL_CONDITIONS = { isDiskFull: false, hasMail: true, mailError: null, pdf: 'works', share: 'works' };

// Android's ReactViewGroup passes no hover to itself or its children under these, and TalkBack explores by hover.
const stopsHover = ({ props }) => ['none', 'box-only'].includes(props.pointerEvents);

/**
 * Takes a `platform`, and anything that differs from its usual screen and settings. `stored` and `oldStored` are text
 * by key, in the app's database and in the store of release 1.0. What the app throws or logs goes to `errors`.
 */
export async function launch({ stored = {}, oldStored = {}, errors = [], ...options }) {
  const model = { ...USUAL_SETTINGS, ...USUAL_SCREENS[options.platform], ...options };
  model.insets = { ...NO_INSETS, ...model.insets };
  const state = {
    stored: { ...stored },
    oldStored: { ...oldStored },
    conditions: { ...USUAL_CONDITIONS },
    sent: { pdfs: [], mails: [], shares: [] },
    spoken: [],
    errors,
  };
  const app = boot(model, state);
  const { wait, emit, fabric } = app;
  const { find, readings } = createScreen(model, app);

  const andWait =
    (act, ms) =>
    (...args) => {
      act(...args);
      return wait(ms);
    };

  function scrollTo(id) {
    const view = find(id);
    for (const scroller of lineage(view).slice(1).filter(isScroller)) {
      const [inner, outer] = [frameOf(view), frameOf(scroller)];
      const offset = (axis, side, gap = inner[axis] - outer[axis]) =>
        (scroller.family.scroll?.[axis] ?? 0) + Math.min(gap, Math.max(0, gap + inner[side] - outer[side]));
      fabric.scrollTo(scroller, offset('x', 'width'), offset('y', 'height'));
    }
    return wait(0);
  }

  /** A finger lands on a point, or on whatever is drawn at the centre of an element, after scrolling to it. */
  async function land(place) {
    if (typeof place === 'string') await scrollTo(place);
    const finger = app.land(typeof place === 'string' ? centreOf(readings.frame(place)) : place);
    await wait(0);
    return { moveBy: andWait(finger.moveBy, 0), lift: andWait(finger.lift, 0) };
  }

  async function tap(place, { holdMs = HOLD_MS, waitMs = SETTLE_MS } = {}) {
    const finger = await land(place);
    await wait(holdMs);
    await finger.lift();
    await wait(waitMs);
  }

  /** Sideways, and to the left if `distance` is negative. */
  async function swipe(place, distance) {
    const finger = await land(place);
    for (let step = 0; step < SWIPE_STEPS; step++) {
      await wait(10);
      await finger.moveBy({ x: distance / SWIPE_STEPS });
    }
    await finger.lift();
    await wait(SETTLE_MS);
  }

  function type(id, text) {
    const { family, props } = find(id);
    fabric.send(family, 'topChange', { text, eventCount: (props.mostRecentEventCount ?? 0) + 1 });
  }

  /** A screen reader's double tap. */
  function activate(id) {
    if (model.platform === 'ios') fabric.send(find(id).family, 'topAccessibilityTap', {});
    else fabric.send(find(id).family, 'topAccessibilityAction', { actionName: 'activate' });
  }

  const becomes = (appState) => emit('appStateDidChange', { app_state: appState });
  function leave() {
    if (model.platform === 'ios') becomes('inactive');
    becomes('background');
  }

  await wait(SETTLE_MS);
  return {
    ...model,
    ...state,
    ...readings,
    ...stepsBy(tap),
    wait,
    scrollTo,
    land,
    tap,
    swipe,
    back: (timing) => tap('Go back', timing),
    type: andWait(type, SETTLE_MS),
    activate: andWait(activate, SETTLE_MS),
    isExplorable: (id) => !lineage(find(id)).some(stopsHover),
    pressBackButton: andWait(() => emit('hardwareBackPress'), SETTLE_MS),
    /** No time passes, since a phone may end the app at once. */
    toBackground: andWait(leave, 0),
    toForeground: andWait(() => becomes('active'), SETTLE_MS),
    /** Gives the app started again on what it has stored by now. */
    relaunch: (changes) =>
      launch({ ...options, stored: state.stored, oldStored: state.oldStored, errors, ...changes }),
  };
}
