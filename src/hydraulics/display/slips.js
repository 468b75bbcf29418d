import { exceeds } from '../bisection.js';
import { steepText } from './messages.js';
import { formatBrief } from './numbers.js';

// No road is crossed at this slope, but it is what 0.5 or 1 typed for a percentage gives.
const ABSURD_CROSS_SLOPE = 0.5;
const ONE_PERCENT = 0.01;

const SLIP_TEXT = {
  'percent-as-slope': (slope, { label }) =>
    slope >= ABSURD_CROSS_SLOPE && steepText(label.toLowerCase(), slope),
  'share-as-percent': (share) =>
    !exceeds(share, ONE_PERCENT) &&
    `This is only ${formatBrief(share * 100)}% full: for ${formatBrief(share * 1e4)}%, type ${formatBrief(share * 1e4)}.`,
};

/** A sentence for each input that is valid, but far more likely a slip. */
export const slipsIn = ({ variables }, inputs) =>
  variables
    .filter(({ key, slip }) => slip && key in inputs)
    .map((variable) => SLIP_TEXT[variable.slip](inputs[variable.key], variable))
    .filter(Boolean);
