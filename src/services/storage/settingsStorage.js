import * as v from 'valibot';
import { UNIT_SYSTEMS } from '../../hydraulics';
import { storedDocument } from './storedDocument';

export const DECIMAL_CHOICES = [2, 3, 4, 5];
export const DEFAULT_SETTINGS = { defaultUnits: 'US', lastStructure: null, decimals: 3 };

const SCHEMAS = Object.entries({
  defaultUnits: v.picklist(UNIT_SYSTEMS),
  lastStructure: v.nullable(v.string()),
  decimals: v.picklist(DECIMAL_CHOICES),
});

const settings = storedDocument('settings', {
  empty: DEFAULT_SETTINGS,
  // Another release may know fewer settings or more. Only a value that is not allowed is damage.
  salvage(json) {
    if (!json || typeof json !== 'object' || Array.isArray(json))
      return { content: DEFAULT_SETTINGS, isWhole: false };
    const content = { ...DEFAULT_SETTINGS, ...json };
    const spoiled = SCHEMAS.filter(([key, schema]) => !v.is(schema, content[key]));
    for (const [key] of spoiled) content[key] = DEFAULT_SETTINGS[key];
    return { content, isWhole: spoiled.length === 0 };
  },
});

export const readSettings = settings.read;

export const writeSettings = (change) => settings.update((stored) => ({ ...stored, ...change }));
