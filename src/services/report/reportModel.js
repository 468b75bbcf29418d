import {
  describeAnswer,
  describeCapacity,
  describeChecks,
  describeConstants,
  describeFailure,
  describeNotes,
  describeOutputs,
  describeSizes,
  describeSolvedPipe,
  describeUnchecked,
  describeVerdict,
  drawResult,
  formulasUsed,
  fullNameOf,
  planOf,
  quantitiesGiven,
  resultReader,
  titleOf,
  UNIT_SYSTEM_NAMES,
  withUnit,
} from '../../hydraulics';
import { formatDate } from '../dates';
import { isEdited } from '../records/record';

// Enough for a hand check to agree with the answer to its last digit.
const INPUT_DIGITS = 6;

const titleFor = (calculation) => calculation.record?.name ?? planOf(calculation).structure.name;

const row = ({ title, text, unit, second }) => ({ title, value: withUnit(text, unit), second });

/** In the units that the formulas take, with what was typed beside it. */
function inputRows(calculation, decimals, isWanted = ({ bounds }) => !bounds) {
  const { entries, result } = calculation;
  const reader = resultReader({ ...calculation, units: {} }, decimals, INPUT_DIGITS);
  return quantitiesGiven(planOf(calculation), result.inputs)
    .filter(isWanted)
    .map((quantity) => {
      const { key } = quantity;
      const reading = reader.read(quantity, result.inputs[key]);
      const entry = Object.values(entries).find((candidate) => candidate.quantity === key);
      if (!entry)
        return row({
          ...reading,
          title: `${reading.title} (${quantity.defaultInWords?.(result.inputs) ?? 'default'})`,
        });
      const shown = reader.readEntry(quantity, entry);
      if (shown.unit !== reading.unit) return row({ ...reading, second: withUnit(shown.text, shown.unit) });
      return row({ ...reading, ...shown, second: entry.material ?? (shown.second || reading.second) });
    });
}

/** The one pipe that was sized. After Depth, the pipe that was checked is among the inputs. */
function standardSizeRows(calculation, decimals) {
  const sizes = describeSizes(calculation, decimals);
  const size = sizes?.isTheAnswer && sizes.rows.find(({ isMarked }) => isMarked);
  return size ? [{ ...size, title: sizes.heading }, ...size.cells.filter(Boolean)].map(row) : [];
}

function checkRows(calculation, decimals) {
  const unchecked = describeUnchecked(calculation, decimals);
  return [
    ...describeChecks(calculation, decimals).map(({ title, amount, rule, unit, passes }) => ({
      title: `${title}, ${withUnit(rule, unit)}`,
      value: amount,
      second: passes ? 'Meets' : 'MISSES',
    })),
    ...(unchecked ? [{ title: 'Freeboard', value: 'Not checked', second: unchecked }] : []),
  ];
}

const limitsTable = (calculation, decimals) => ({
  heading: 'Limits',
  rows: inputRows(calculation, decimals, ({ group }) => group === 'limit'),
});

function solvedParts(calculation, decimals) {
  const { remarks, ...answer } = describeAnswer(calculation, decimals);
  const verdict = describeVerdict(calculation, decimals);
  const solvedPipe = describeSolvedPipe(calculation, decimals);
  const standardSize = standardSizeRows(calculation, decimals);
  return {
    answer: {
      ...row(answer),
      second: [answer.second, ...remarks].filter(Boolean).join('  ·  '),
      // The Checks table has the rest.
      verdict: verdict && {
        outcome: verdict.outcome,
        text: verdict.shortfall ?? `Meets the limits. ${verdict.text}`,
      },
    },
    tables: [
      limitsTable(calculation, decimals),
      { heading: 'Standard size, at this flow', rows: standardSize },
      {
        heading: standardSize.length > 0 ? 'Checks of the standard size' : 'Checks',
        rows: checkRows(calculation, decimals),
      },
      {
        heading: solvedPipe ? `Outputs at ${solvedPipe}` : 'Outputs',
        rows: [answer, ...describeOutputs(calculation, decimals)].map(row),
      },
    ],
    drawing: drawResult(calculation, decimals),
    notes: describeNotes(calculation, decimals),
  };
}

function failedParts(calculation, decimals) {
  const { headline, detail, advice, fixes } = describeFailure(calculation, decimals);
  // A report names only the pipe that it is about.
  const ways = fixes.map(({ label, isStandardSize }) =>
    isStandardSize ? 'use a larger size' : label.replace('Use', 'use'),
  );
  return {
    answer: { title: titleOf(planOf(calculation).unknown), value: headline, second: detail, isFailure: true },
    tables: [
      limitsTable(calculation, decimals),
      { heading: 'Capacity', rows: describeCapacity(calculation, decimals).map(row) },
    ],
    drawing: null,
    notes: [fixes.length > 0 ? `To carry this flow, ${ways.join(', or ')}.` : advice],
  };
}

/** After a toggle the constants belong to the other system, so a hand check needs the numbers in that one too. */
function asCalculated(calculation, decimals, partsOf) {
  const { unitSystem } = calculation.result;
  if (unitSystem === calculation.unitSystem) return [];
  const original = { ...calculation, unitSystem };
  const { answer } = partsOf(original, decimals);
  const rows = [...inputRows(original, decimals), ...(answer.isFailure ? [] : [answer])];
  const values = rows.map(({ title, value }) => `${title} = ${value}`).join('; ');
  return [`Calculated in ${UNIT_SYSTEM_NAMES[unitSystem]} units, then converted. As calculated: ${values}.`];
}

/** Everything that a report says, as plain text. The preview and both PDFs lay out this one model. */
export function buildReport(calculation, decimals, time) {
  const { unitSystem, result, record } = calculation;
  const { structure } = planOf(calculation);
  const partsOf = result.status === 'solved' ? solvedParts : failedParts;
  const { answer, tables, drawing, notes } = partsOf(calculation, decimals);
  const title = titleFor(calculation);
  const constants = describeConstants(structure, result.unitSystem).map(({ text }) => text);
  const constantsLine = `Constants used (${UNIT_SYSTEM_NAMES[result.unitSystem]}): ${constants.join(';  ')}`;

  return {
    title,
    facts: [
      `${fullNameOf(structure)}, ${answer.isFailure ? 'no solution' : 'solved'} for ${answer.title}`,
      `${formatDate(time)}  ·  ${UNIT_SYSTEM_NAMES[unitSystem]} units`,
      ...(isEdited(calculation) ? ['The inputs have changed since this name and its notes were saved.'] : []),
    ],
    answer,
    tables: [{ heading: 'Inputs', rows: inputRows(calculation, decimals) }, ...tables].filter(
      ({ rows }) => rows.length > 0,
    ),
    drawing,
    passages: [
      { heading: 'Notes', lines: [...notes, ...(record?.notes ? record.notes.split(/\r\n?|\n/) : [])] },
      {
        heading: 'Formulas',
        lines: [
          ...formulasUsed(calculation),
          ...(constants.length > 0 ? [constantsLine] : []),
          ...asCalculated(calculation, decimals, partsOf),
        ],
      },
      { heading: 'Assumptions', lines: [structure.assumptions.join(' ')] },
      { heading: 'Reference', lines: structure.references },
    ].filter(({ lines }) => lines.length > 0),
  };
}
