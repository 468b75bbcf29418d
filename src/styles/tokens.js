export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const size = { touch: 44, row: 52, key: 48, radius: 4, roleBar: 4, content: 560 };

// Each weight is a family of its own, named as its file is, so that both phones and the browser find it.
export const font = { regular: 'IBMPlexSans-Regular', strong: 'IBMPlexSans-SemiBold' };

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  answer: style(font.strong, 40, 48),
  longAnswer: style(font.strong, 24, 32),
  key: style(font.regular, 22, 28),
  value: style(font.strong, 20, 26),
  title: style(font.strong, 18, 24),
  strong: style(font.strong, 15, 21),
  body: style(font.regular, 15, 21),
  control: style(font.strong, 14, 18),
  unit: style(font.regular, 14, 18),
  small: style(font.regular, 12, 16),
};

/** Headers, selectors and keys share a fixed width, so they follow the device's text size only this far. */
export const CONTROL_TEXT_SCALE = 1.25;
