// The table of native modules that a bundle sees. One that has no stand-in does nothing.

// React Native has JavaScript of its own for these, which it uses only if they are missing.
const ABSENT = /^(Native(Performance|IntersectionObserver|MutationObserver)Cxx|UIManager)$/;

/** Any method that `known` lacks does nothing. */
export function lenient(known = {}) {
  const missing = (key) => (key === 'getConstants' ? () => ({}) : () => undefined);
  const isMethod = (key) => typeof key === 'string' && !/^(then|__.*)$/.test(key);
  return new Proxy(known, { get: (own, key) => (key in own || !isMethod(key) ? own[key] : missing(key)) });
}

export const moduleTable = (standIns) =>
  new Proxy(
    {},
    { get: (made, name) => (ABSENT.test(String(name)) ? null : (made[name] ??= lenient(standIns[name]))) },
  );
