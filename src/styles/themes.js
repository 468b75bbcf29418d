import { regularSize, tightSize } from './tokens.js';

export const PAPER = '#FFFFFF';

export const lightTheme = {
  size: regularSize,
  cover: '#F47A2A',
  onCover: '#1C1408',
  page: '#FBFBF6',
  raised: PAPER,
  sunken: '#E7EADF',
  ink: '#1C201B',
  softInk: '#535A50',
  rule: '#D5DACB',
  outline: '#7C8376',
  scrim: 'rgba(20, 23, 19, 0.55)',
  selection: '#B9D6F8',
  grid: '#E9EEE0',
  earth: '#DCDACB',
  water: '#7DB9EC',
  pool: '#CBE3F7',
  tailwater: '#A5CEF1',
  caution: { ink: '#624300', fill: '#FFF2C9' },
  roles: {
    required: { ink: '#14539E', fill: '#E6F0FC' },
    optional: { ink: '#565B55', fill: '#EEEEEC' },
    result: { ink: '#11622F', fill: '#E1F4E4' },
    invalid: { ink: '#AE1A20', fill: '#FDE9E9' },
  },
};

export const darkTheme = {
  size: regularSize,
  cover: '#E8792F',
  onCover: '#1C1408',
  page: '#151714',
  raised: '#343832',
  sunken: '#20231E',
  ink: '#ECEEE6',
  softInk: '#B0B6A9',
  rule: '#363B33',
  outline: '#858C7E',
  scrim: 'rgba(0, 0, 0, 0.7)',
  selection: '#2C4F7D',
  grid: '#20241E',
  earth: '#43443A',
  water: '#3C80BD',
  pool: '#24435F',
  tailwater: '#2F608D',
  caution: { ink: '#F4D588', fill: '#382D10' },
  roles: {
    required: { ink: '#93C0FA', fill: '#16263B' },
    optional: { ink: '#B4B8B2', fill: '#252625' },
    result: { ink: '#8BDBA2', fill: '#14301D' },
    invalid: { ink: '#FFA5A5', fill: '#3E1A1B' },
  },
};

const inBothSizes = (name, theme) => ({
  regular: { ...theme, name },
  tight: { ...theme, name: `tight ${name}`, size: tightSize },
});

export const THEMES = { light: inBothSizes('light', lightTheme), dark: inBothSizes('dark', darkTheme) };
