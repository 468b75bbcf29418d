const SYMBOLS = { '.': 'point', '<': 'backspace', '-': 'sign' };

/** The pad's keys in a script of digits and named keys, such as "11.3 next 2 unit". */
export const keyNames = (script) =>
  script
    .split(' ')
    .flatMap((word) => (/^[a-z]/.test(word) ? [word] : [...word]))
    .map((name) => SYMBOLS[name] ?? name);
