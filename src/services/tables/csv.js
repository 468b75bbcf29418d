import { stringify } from 'csv-stringify/browser/esm/sync';
import { formatNumber } from '../../hydraulics';

const DIGITS = { significant: 6 };

/** Text that a spreadsheet would run as a formula stays text, and a number is never in exponent form. */
export const toCsv = (rows, options) =>
  stringify(rows, {
    escape_formulas: true,
    cast: { number: (number) => formatNumber(number, 0, DIGITS) },
    ...options,
  });
