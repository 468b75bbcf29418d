import {
  describeConstants,
  describeResult,
  drawResult,
  fullNameOf,
  inputsOf,
  resultReader,
  structureOf,
  UNIT_SYSTEM_NAMES,
  withUnit,
} from '../../hydraulics';
import { formatDate } from '../dates';
import { isEdited } from '../record';

// Enough for a hand check to agree with the answer to its last digit.
const INPUT_DIGITS = 6;
// More line breaks than this would push the report past one page.
const MOST_NOTE_LINES = 5;

const row = ({ title, text, unit, second }) => ({ title, value: withUnit(text, unit), second });

function inputRows(calculation, decimals) {
  const { structureType, solveFor, inputs, result } = calculation;
  const reader = resultReader(calculation, decimals, INPUT_DIGITS);
  return inputsOf(structureOf(structureType), solveFor)
    .filter(({ key }) => key in result.inputs)
    .map((variable) => {
      const reading = reader.read(variable, result.inputs[variable.key]);
      return row(variable.key in inputs ? reading : { ...reading, title: `${reading.title} (default)` });
    });
}

/** After a toggle the constants belong to the other system, so a hand check needs the numbers in that one too. */
function asCalculated(calculation, decimals) {
  const { unitSystem } = calculation.result;
  if (unitSystem === calculation.unitSystem) return [];
  const original = { ...calculation, unitSystem };
  const rows = [...inputRows(original, decimals), row(describeResult(original, decimals).answer)];
  const values = rows.map(({ title, value }) => `${title} = ${value}`).join('; ');
  return [`Calculated in ${UNIT_SYSTEM_NAMES[unitSystem]} units, then converted. As calculated: ${values}.`];
}

function remarkLines(notes) {
  const lines = notes.split(/\s*[\r\n]\s*/).filter((line) => line.trim());
  return lines.length > MOST_NOTE_LINES ? [lines.join(' / ')] : lines;
}

/** ASCII with no path in it, since the phones' PDF library takes nothing else. */
function fileNameFor(title) {
  const words =
    title
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/gi) ?? [];
  return [...words, 'report'].join('-');
}

/** Everything that a report says, as plain text. The preview and both PDFs lay out this one model. */
export function buildReport(calculation, decimals, time) {
  const { structureType, unitSystem, result, record } = calculation;
  const structure = structureOf(structureType);
  const { answer, basis, regime, highlights, details, notes } = describeResult(calculation, decimals);
  const title = record?.name ?? structure.name;
  const constants = describeConstants(structure, result.unitSystem).map(({ text }) => text);
  const constantsLine = `Constants used (${UNIT_SYSTEM_NAMES[result.unitSystem]}): ${constants.join(';  ')}`;

  return {
    title,
    fileName: fileNameFor(title),
    facts: [
      `${fullNameOf(structure)}, solved for ${answer.title}`,
      `${formatDate(time)}  ·  ${UNIT_SYSTEM_NAMES[unitSystem]} units`,
      ...(isEdited(calculation) ? ['The inputs have changed since this name and its notes were saved.'] : []),
    ],
    answer: { ...row(answer), second: [answer.second, basis, regime].filter(Boolean).join('  ·  ') },
    tables: [
      { heading: 'Inputs', rows: inputRows(calculation, decimals) },
      { heading: 'Outputs', rows: [answer, ...highlights, ...details].map(row) },
    ],
    drawing: drawResult(calculation, decimals),
    passages: [
      { heading: 'Notes', lines: [...notes, ...remarkLines(record?.notes ?? '')] },
      {
        heading: 'Formulas',
        lines: [
          ...structure.formulas,
          ...(constants.length > 0 ? [constantsLine] : []),
          ...asCalculated(calculation, decimals),
        ],
      },
      { heading: 'Assumptions', lines: [structure.assumptions.join(' ')] },
      { heading: 'Reference', lines: structure.references },
    ].filter(({ lines }) => lines.length > 0),
  };
}
