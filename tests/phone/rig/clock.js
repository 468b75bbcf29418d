// Virtual time. Nothing happens in the app except inside `advance`.
import { setImmediate as microtasksDone } from 'node:timers/promises';

export const FRAME_MS = 1000 / 60;
const MOST_TASKS_AT_ONCE = 5000;

export function createClock(onError) {
  const tasks = new Map();
  let now = 1000; // Apps take a timestamp of 0 for none.
  let lastId = 0;

  function after(delay, run, id = ++lastId) {
    tasks.set(id, { id, due: now + Math.max(0, Number(delay) || 0), run });
    return id;
  }
  function every(delay, run, id = ++lastId) {
    function repeat() {
      every(delay, run, id);
      run();
    }
    return after(delay || 1, repeat, id);
  }
  const nextFrame = (run) => after((Math.floor(now / FRAME_MS + 1e-6) + 1) * FRAME_MS - now, () => run(now));
  const cancel = (id) => void tasks.delete(id);

  async function advance(ms) {
    const end = now + ms;
    for (let atOnce = 0; atOnce < MOST_TASKS_AT_ONCE; atOnce++) {
      await microtasksDone();
      const [task] = [...tasks.values()].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      if (!task) {
        now = end;
        return;
      }
      if (task.due > now) [now, atOnce] = [task.due, 0];
      cancel(task.id);
      try {
        task.run();
      } catch (error) {
        onError(error);
      }
    }
    throw new Error('the app never comes to rest');
  }

  const globals = {
    setTimeout: (run, delay, ...args) => after(delay, () => run(...args)),
    setInterval: (run, delay, ...args) => every(delay, () => run(...args)),
    requestAnimationFrame: nextFrame,
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativePerformanceNow: () => now,
  };
  return { now: () => now, after, nextFrame, cancel, advance, globals };
}
