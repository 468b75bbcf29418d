import { useSelector } from 'react-redux';
import { controlsOf } from '../components/controlsGuide';
import { CrossSection } from '../components/CrossSection';
import { Header } from '../components/Header';
import { Page } from '../components/layout';
import { Passage } from '../components/Passage';
import { ScrollPage } from '../components/ScrollPage';
import {
  createReader,
  describeConstants,
  drawSketch,
  fullNameOf,
  rangeText,
  structureOf,
  titleOf,
  UNIT_SYSTEMS,
  variableOf,
} from '../hydraulics';
import { selectCalculation } from '../store/calculatorSelectors';

const CONVERSIONS = { term: 'Conversions', text: '1 ft = 0.3048 m\n1 cfs = 0.0283168 m³/s = 448.83 US gpm' };

// A definition packs short formulas together to fit the report's one page.
const onePerLine = (formulas) => formulas.replace(/; {2}/g, '\n');

function constantEntries(structure) {
  const bySystem = UNIT_SYSTEMS.map((system) => describeConstants(structure, system));
  return bySystem[0].map(({ name }, index) => ({
    term: name,
    text: UNIT_SYSTEMS.map((system, column) => `${system}: ${bySystem[column][index].text}`).join('\n'),
  }));
}

export function InfoScreen({ navigation }) {
  const { structureType, unitSystem, inputs } = useSelector(selectCalculation);
  const structure = structureOf(structureType);
  const reader = createReader({ unitSystem, decimals: 0, values: inputs });
  const define = (quantity) => ({ term: titleOf(quantity), text: quantity.help });
  const variables = structure.variables.map((variable) => ({
    ...define(variable),
    aside: `Allowed: ${rangeText(variable, reader)}`,
  }));
  const outputs = structure.outputs.filter(({ key }) => !variableOf(structure, key)).map(define);

  return (
    <Page>
      <Header title="Info" subtitle={fullNameOf(structure)} onBack={navigation.goBack} />
      <ScrollPage>
        <CrossSection drawing={drawSketch(structureType)} />
        <Passage heading="Formulas" entries={structure.formulas.map(onePerLine)} />
        <Passage heading="Variables" entries={variables} />
        <Passage heading="Outputs" entries={outputs} />
        <Passage heading="Constants" entries={[...constantEntries(structure), CONVERSIONS]} />
        <Passage heading="Assumptions" entries={structure.assumptions} />
        <Passage heading="Reference" entries={structure.references} />
        <Passage heading="Controls" entries={controlsOf(structure)} />
      </ScrollPage>
    </Page>
  );
}
