import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/base/Button';
import { FamilyGroup } from '../components/pages/FamilyGroup';
import { Header } from '../components/base/Header';
import { Fill, Padded, Page, Row, useListStyle } from '../components/base/layout';
import { Notice } from '../components/base/Notice';
import { Segments } from '../components/base/Segments';
import { DRAFT_FAULTS, SETTINGS_FAULTS } from '../components/records/storageMessages';
import { Text } from '../components/base/Text';
import { FAMILIES } from '../hydraulics';
import { DECIMAL_CHOICES } from '../services/storage/settingsStorage';
import { openStructure } from '../store/calculator/thunks';
import { changeSettings, selectDecimals, selectSettings } from '../store/settingsSlice';
import { SavedFaults } from './SavedFaults';

const DECIMAL_OPTIONS = DECIMAL_CHOICES.map((value) => ({
  value,
  label: value,
  spoken: `${value} decimal places`,
}));

export function HomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const decimals = useSelector(selectDecimals);
  const lastStructure = useSelector((state) => selectSettings(state).lastStructure);
  const draftsFault = useSelector((state) => state.drafts.fault);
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
        <SavedFaults />
        {draftsFault ? <Notice role="alert" {...DRAFT_FAULTS[draftsFault]} /> : null}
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
              <Text>Decimal places</Text>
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
