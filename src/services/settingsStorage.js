import { structureOf, UNIT_SYSTEMS } from '../hydraulics';
import { storedDocument } from './storedDocument';

export const DECIMAL_CHOICES = [2, 3, 4, 5];
export const DEFAULT_SETTINGS = { defaultUnits: 'US', lastStructure: null, decimals: 3 };

const IS_VALID = {
  defaultUnits: (value) => UNIT_SYSTEMS.includes(value),
  lastStructure: (value) => value === null || Boolean(structureOf(value)),
  decimals: (value) => DECIMAL_CHOICES.includes(value),
};

const settings = storedDocument('settings', DEFAULT_SETTINGS, (json) => {
  const valid = Object.keys(IS_VALID).filter((key) => IS_VALID[key](json?.[key]));
  return {
    content: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid.map((key) => [key, json[key]])) },
    isWhole: valid.length === Object.keys(IS_VALID).length,
  };
});

export const readSettings = settings.read;

export const writeSettings = (change) => settings.update((stored) => ({ ...stored, ...change }));
