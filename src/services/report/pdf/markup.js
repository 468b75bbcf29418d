import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value instanceof Markup ? value.source : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except other markup, so typed text can only ever be text. */
export const markup = (strings, ...values) =>
  new Markup(strings.reduce((source, string, index) => source + sourceOf(values[index - 1]) + string));
