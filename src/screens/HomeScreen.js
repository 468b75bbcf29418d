import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { FamilyGroup } from '../components/FamilyGroup';
import { Header } from '../components/Header';
import { Fill, Padded, Page, Row } from '../components/layout';
import { Notice } from '../components/Notice';
import { useListStyle } from '../components/ScrollPage';
import { Segments } from '../components/Segments';
import { SAVED_FAULTS, SETTINGS_FAULTS } from '../components/storageMessages';
import { Type } from '../components/Type';
import { FAMILIES } from '../hydraulics';
import { DECIMAL_CHOICES } from '../services/settingsStorage';
import { openStructure } from '../store/calculatorThunks';
import { changeSettings, selectDecimals, selectSettings } from '../store/settingsSlice';

const DECIMAL_OPTIONS = DECIMAL_CHOICES.map((value) => ({
  value,
  label: value,
  spoken: `${value} decimal places`,
}));

export function HomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const decimals = useSelector(selectDecimals);
  const lastStructure = useSelector((state) => selectSettings(state).lastStructure);
  const savedFault = useSelector((state) => state.saved.fault);
  const settingsFault = useSelector((state) => state.settings.fault);

  const open = useCallback(
    (structureType) => {
      dispatch(openStructure(structureType));
      navigation.navigate('Calculator');
    },
    [dispatch, navigation],
  );

  return (
    <Page>
      <Header title="Hydraulic Calculator">
        <Button
          testID="open-saved"
          tone="onCover"
          icon="save"
          label="Saved"
          onPress={() => navigation.navigate('Saved')}
        />
      </Header>
      <ScrollView contentContainerStyle={useListStyle()}>
        {savedFault ? <Notice role="alert" {...SAVED_FAULTS[savedFault]} /> : null}
        {settingsFault ? <Notice role="alert" {...SETTINGS_FAULTS[settingsFault]} /> : null}
        {FAMILIES.map((family) => (
          <FamilyGroup
            key={family.name}
            family={family}
            lastStructure={family.structures.find(({ type }) => type === lastStructure)?.type}
            onOpen={open}
          />
        ))}
        <Padded>
          <Row>
            <Fill>
              <Type>Decimal places</Type>
            </Fill>
            <Segments
              name="decimals"
              label="Decimal places"
              options={DECIMAL_OPTIONS}
              chosen={decimals}
              onChoose={(value) => dispatch(changeSettings({ decimals: value }))}
            />
          </Row>
        </Padded>
      </ScrollView>
    </Page>
  );
}
