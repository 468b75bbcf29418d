import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, SectionList } from 'react-native';
import { useDispatch } from 'react-redux';
import { Header } from '../components/Header';
import { Column, Heading, Padded, Page } from '../components/layout';
import { MaterialRow } from '../components/MaterialRow';
import { useListStyle } from '../components/ScrollPage';
import { TextField } from '../components/TextField';
import { Type } from '../components/Type';
import { MATERIAL_SOURCES, searchMaterials } from '../hydraulics/materials';
import { calculatorEvents as events } from '../store/calculatorSlice';

const NO_MATCH = 'No material matches. Try another word, or go back and type any n.';

export function RoughnessScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const sections = searchMaterials(query).map(({ category, materials }) => ({
    key: category,
    data: materials,
  }));
  const { variableKey } = route.params;

  const pick = useCallback(
    (value) => {
      dispatch(events.materialPicked({ key: variableKey, value }));
      navigation.popTo('Calculator');
    },
    [dispatch, navigation, variableKey],
  );

  return (
    <Page>
      <Header title="Manning’s n" onBack={navigation.goBack} />
      <Column>
        <Padded>
          <TextField
            testID="roughness-search"
            label="Search materials"
            placeholder="Concrete, CMP, PVC, riprap"
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </Padded>
      </Column>
      {/* Edge to edge, Android does not resize the window for its keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SectionList
          sections={sections}
          initialNumToRender={20}
          contentContainerStyle={useListStyle()}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          renderSectionHeader={({ section }) => <Heading>{section.key}</Heading>}
          renderItem={({ item }) => <MaterialRow material={item} onPick={pick} />}
          ListFooterComponent={
            <Padded>
              {sections.length === 0 ? (
                <Type>{NO_MATCH}</Type>
              ) : (
                <Type variant="small" soft>
                  {['Sources', ...MATERIAL_SOURCES].join('\n\n')}
                </Type>
              )}
            </Padded>
          }
        />
      </KeyboardAvoidingView>
    </Page>
  );
}
