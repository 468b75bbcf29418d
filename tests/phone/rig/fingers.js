// Turns fingers into touch events, as RCTSurfaceTouchHandler does on iOS and JSTouchDispatcher on Android.
import { frameOf, hitTest } from './geometry.js';

export function createFingers({ model, clock, fabric, gestures, drawnProps }) {
  const isAndroid = model.platform === 'android';
  // By identifier. A new finger takes the lowest that is free.
  const slots = [];
  const fingersDown = () => slots.filter(Boolean);
  const viewAt = (point) => hitTest(fabric.root(), point, drawnProps);
  let leadLocation;

  function locationIn(view, point) {
    const { x, y, width } = frameOf(fabric.viewOf(view) ?? view, drawnProps);
    const shrink = view.box.width / width;
    return { x: (point.x - x) * shrink, y: (point.y - y) * shrink };
  }

  /** Android locates only the lowest finger, in whatever is under it, and not when another finger lands or lifts. */
  function locateOnAndroid(type) {
    const [lead, ...others] = fingersDown();
    if (type === 'Move' || others.length === 0)
      leadLocation = locationIn(viewAt(lead.point) ?? lead.target, lead.point);
    return ({ point }) => ({
      x: leadLocation.x + point.x - lead.point.x,
      y: leadLocation.y + point.y - lead.point.y,
    });
  }

  function send(type, finger) {
    const locate = isAndroid ? locateOnAndroid(type) : ({ target, point }) => locationIn(target, point);
    const touchOf = (each, location = locate(each)) => ({
      identifier: slots.indexOf(each),
      target: each.target.family.tag,
      pageX: each.point.x,
      pageY: each.point.y,
      locationX: location.x,
      locationY: location.y,
      timestamp: clock.now(),
    });
    const touch = touchOf(finger);
    if (type === 'End' || type === 'Cancel') slots[touch.identifier] = undefined;
    const touches = fingersDown().map((each) => touchOf(each));
    fabric.send(finger.target.family, `topTouch${type}`, { ...touch, changedTouches: [touch], touches });
  }

  /** Puts a finger down, and gives its `moveBy` and `lift`. */
  return function land(start) {
    // Android sends every finger's events to the first finger's view.
    const finger = { point: start, target: (isAndroid && fingersDown()[0]?.target) || viewAt(start) };
    if (!finger.target) throw new Error(`${start.x}, ${start.y} is off the screen`);
    slots[[...slots, undefined].indexOf(undefined)] = finger;
    send('Start', finger);
    const distance = () => finger.point.x - start.x;
    let pan;
    return {
      moveBy({ x = 0, y = 0 }) {
        finger.point = { x: finger.point.x + x, y: finger.point.y + y };
        if (pan) return pan.move(distance());
        pan = gestures.panTaking(finger.target, start, distance());
        return send(pan ? 'Cancel' : 'Move', finger);
      },
      lift: () => (pan ? pan.end(distance()) : send('End', finger)),
    };
  };
}
