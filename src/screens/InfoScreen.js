import { useSelector } from 'react-redux';
import { controlsOf } from '../components/pages/controlsGuide';
import { CrossSection } from '../components/result/CrossSection';
import { Header } from '../components/base/Header';
import { Page, ScrollPage } from '../components/base/layout';
import { Passage } from '../components/pages/Passage';
import {
  createReader,
  describeConstants,
  describeFormulas,
  drawSketch,
  fullNameOf,
  rangeText,
  planOf,
  titleOf,
  UNIT_SYSTEMS,
} from '../hydraulics';
import { selectCalculation } from '../store/calculator/selectors';
import { inputsOf } from '../store/entry/entries';

const CONVERSIONS = {
  term: 'Conversions',
  text: '1 ft = 0.3048 m\n1 cfs = 0.0283168 m³/s = 448.83 US gpm = 0.6463 MGD',
};

// A definition packs short formulas together to fit the report's one page.
const formulaEntry = ({ when, lines }) => ({ term: when, text: lines.join('\n').replace(/; {2}/g, '\n') });

function constantEntries(structure) {
  const bySystem = UNIT_SYSTEMS.map((system) => describeConstants(structure, system));
  return bySystem[0].map(({ name }, index) => ({
    term: name,
    text: UNIT_SYSTEMS.map((system, column) => `${system}: ${bySystem[column][index].text}`).join('\n'),
  }));
}

export function InfoScreen({ navigation }) {
  const calculation = useSelector(selectCalculation);
  const { structure } = planOf(calculation);
  const reader = createReader({ ...calculation, decimals: 0, values: inputsOf(calculation) });
  const define = (quantity) => ({ term: titleOf(quantity), text: quantity.help });
  const inputs = new Map([...structure.variables, ...structure.standIns].map((input) => [input.key, input]));
  const inGroup = (group) =>
    [...inputs.values()]
      .filter((input) => input.group === group)
      .map((input) => ({ ...define(input), aside: `Allowed: ${rangeText(input, reader)}` }));
  const outputs = structure.outputs.map(define);

  return (
    <Page>
      <Header title="Info" subtitle={fullNameOf(structure)} onBack={navigation.goBack} />
      <ScrollPage>
        <CrossSection drawing={drawSketch(structure)} />
        <Passage heading="Formulas" entries={describeFormulas(structure).map(formulaEntry)} />
        <Passage heading="Variables" entries={inGroup(undefined)} />
        <Passage heading="Details" entries={inGroup('detail')} />
        <Passage heading="Limits" entries={inGroup('limit')} />
        <Passage heading="Outputs" entries={outputs} />
        <Passage heading="Constants" entries={[...constantEntries(structure), CONVERSIONS]} />
        <Passage heading="Assumptions" entries={structure.assumptions} />
        <Passage heading="Reference" entries={structure.references} />
        <Passage heading="Controls" entries={controlsOf(structure)} />
      </ScrollPage>
    </Page>
  );
}
