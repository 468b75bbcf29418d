// Every saved record as a row of one table. A column has one unit, so an answer stands in its own quantity's column.
import {
  describeVerdict,
  failureMessage,
  fromSI,
  fullNameOf,
  planOf,
  quantitiesGiven,
  quantityOf,
  sizesFor,
  solvedValues,
  titleOf,
  unitsOf,
} from '../../hydraulics';
import { formatSortableTime } from '../dates';
import { storedResultOf } from '../records/calculation';
import { calculationFrom } from '../records/record';
import { shareCsv } from '../report/handOff';
import { toCsv } from './csv';

const TITLE = 'Saved calculations';
const LEADING_OUTPUTS = ['velocity', 'froude', 'depth', 'spread', 'depthRatio', 'flowRatio', 'freeboard'];
const OF_STANDARD_SIZE = ['depthRatio', 'flowRatio', 'velocity'];

// A record's cells are [heading, content] pairs, in these groups from left to right.
const GROUPS = ['about', 'values', 'limits', 'size', 'outputs', 'verdict'];

function verdictOf(calculation) {
  const { result, solveFor } = calculation;
  if (!result) return 'Not calculated';
  if (result.status === 'failed') return failureMessage(result, solveFor);
  const verdict = describeVerdict(calculation);
  return verdict?.outcome === 'meets' ? `Meets: ${verdict.text}` : verdict?.text;
}

function cellsOf(record, unitSystem) {
  const calculation = { ...calculationFrom(record), unitSystem };
  const plan = planOf(calculation);
  const { structure, unknown, isSizing } = plan;
  const { inputs, outputs } = storedResultOf(calculation);
  const values = solvedValues({ inputs, outputs });

  function cell(quantity, value, title = titleOf(quantity), kind = 'base') {
    const unit = unitsOf(quantity, unitSystem, values)[kind];
    return [unit.label ? `${title} (${unit.label})` : title, fromSI(value, unit)];
  }

  const given = quantitiesGiven(plan, inputs).filter(({ group }) => group !== 'implied');
  const inputCell = (quantity) =>
    cell(
      quantity,
      inputs[quantity.key],
      isSizing && quantity.key === 'depthRatio' ? 'Sized for percent full' : undefined,
    );
  const outputCells = (keys, found, titleFor) =>
    keys
      .filter((key) => key in found)
      .map((key) => quantityOf(structure, key))
      .map((quantity) => cell(quantity, found[quantity.key], titleFor?.(quantity)));

  function sizeCells() {
    const size = sizesFor(calculation).find(({ isMarked }) => isMarked);
    if (!size) return [];
    const titleFor = ({ label }) => `Standard size: ${label.toLowerCase()}`;
    return [
      cell(unknown, size.values.diameter, 'Standard size', 'small'),
      ...outputCells(OF_STANDARD_SIZE, size.outputs, titleFor),
    ];
  }

  return {
    about: [
      ['Name', record.name],
      ['Notes', record.notes],
      ['Saved', formatSortableTime(record.updatedAt)],
      ['Structure', fullNameOf(structure)],
      ['Unknown', titleOf(unknown)],
    ],
    values: [...given.filter(({ bounds }) => !bounds).map(inputCell), ...outputCells([unknown.key], outputs)],
    limits: given.filter(({ bounds }) => bounds).map(inputCell),
    size: isSizing && calculation.result ? sizeCells() : [],
    // A sized pipe's own are those of a diameter that nobody will lay.
    outputs: isSizing
      ? []
      : outputCells(
          LEADING_OUTPUTS.filter((key) => !(key in inputs)),
          outputs,
        ),
    verdict: [['Verdict', verdictOf(calculation)]],
  };
}

export function savedCsv(records, unitSystem) {
  const rows = records.map((record) => cellsOf(record, unitSystem));
  const headings = [
    ...new Set(GROUPS.flatMap((group) => rows.flatMap((row) => row[group].map(([heading]) => heading)))),
  ];
  const lines = rows.map((row) => {
    const contents = new Map(Object.values(row).flat());
    return headings.map((heading) => contents.get(heading));
  });
  // Without the byte order mark, Excel garbles accents.
  return toCsv([headings, ...lines], { bom: true });
}

export const shareSaved = (records, unitSystem) =>
  shareCsv(savedCsv(records, unitSystem), 'Saved-calculations', TITLE);
