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
  salvage(json) {
    const valid = SCHEMAS.filter(([key, schema]) => v.is(schema, json?.[key])).map(([key]) => [
      key,
      json[key],
    ]);
    return {
      content: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) },
      isWhole: valid.length === SCHEMAS.length,
    };
  },
});

export const readSettings = settings.read;

export const writeSettings = (change) => settings.update((stored) => ({ ...stored, ...change }));
