export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const shape = { radius: 4, roleBar: 4, column: 560 };

export const regularSize = { touch: 44, gap: 3 };

/** For a window smaller than any phone's, which is most often a zoomed one, where all is drawn larger. */
export const tightSize = { touch: 28, gap: 2 };

export const isTight = ({ width, height }) => width < 300 || height < 330;

export const hasTwoColumns = ({ width, height }) => width >= 680 || (width > height && width >= 380);

// Each weight is a family of its own, named as its file is, so that both phones and the browser find it.
export const font = { regular: 'IBMPlexSans-Regular', strong: 'IBMPlexSans-SemiBold' };

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  answer: style(font.strong, 28, 32),
  key: style(font.regular, 22, 26),
  value: style(font.strong, 19, 24),
  title: style(font.strong, 16, 22),
  strong: style(font.strong, 15, 21),
  body: style(font.regular, 15, 21),
  control: style(font.strong, 14, 18),
  unit: style(font.regular, 14, 18),
  smallStrong: style(font.strong, 12, 16),
  small: style(font.regular, 12, 16),
};

/** Headers and keys share a fixed width, so they follow the device's text size only this far. */
export const CONTROL_TEXT_SCALE = 1.25;

export const opacity = { pressed: 0.55, disabled: 0.4 };
