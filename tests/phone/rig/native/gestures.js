// Stands in for react-native-gesture-handler's sideways pans: the swipe to delete, and iOS's swipe back.
import { frameOf, lineage } from '../geometry.js';

const STATE = { began: 2, active: 4, end: 5 };
// The other kind sends its moves to the animation driver, which does not follow them here.
const CALLS_JAVASCRIPT = 3;

export function createGestures(emit, drawnProps) {
  const handlers = new Map();

  const module = {
    install: () => true,
    createGestureHandler: (name, handlerTag, config) =>
      handlers.set(handlerTag, { name, handlerTag, config }),
    attachGestureHandler: (tag, viewTag, actionType) =>
      Object.assign(handlers.get(tag), { viewTag, actionType }),
    updateGestureHandler: (tag, config) => Object.assign(handlers.get(tag), { config }),
    dropGestureHandler: (tag) => handlers.delete(tag),
  };

  function takes({ name, config, viewTag }, view, start, translationX) {
    if (name !== 'PanGestureHandler' || viewTag !== view.family.tag || config.enabled === false) return false;
    const { x, width } = frameOf(view, drawnProps);
    const { left = 0, right = 0 } = config.hitSlop ?? {};
    const startsInside = start.x >= x - left && start.x <= x + width + right;
    return (
      startsInside && (translationX < config.activeOffsetXStart || translationX > config.activeOffsetXEnd)
    );
  }

  /** The pan, if any, that takes over a finger which landed on `view` at `start` and has moved this far. */
  function panTaking(view, start, distance) {
    const [handler] = lineage(view).flatMap((outer) =>
      [...handlers.values()].filter((each) => takes(each, outer, start, distance)),
    );
    if (!handler) return undefined;
    const tell = (event, state, translationX, more) =>
      emit(event, {
        handlerTag: handler.handlerTag,
        state,
        translationX,
        translationY: 0,
        velocityX: 0,
        velocityY: 0,
        ...more,
      });
    tell('onGestureHandlerStateChange', STATE.active, distance, { oldState: STATE.began });
    return {
      move: (moved) =>
        handler.actionType === CALLS_JAVASCRIPT && tell('onGestureHandlerEvent', STATE.active, moved),
      end: (moved) => tell('onGestureHandlerStateChange', STATE.end, moved, { oldState: STATE.active }),
    };
  }

  return { module, panTaking };
}
