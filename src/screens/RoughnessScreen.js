import { Fragment, useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Header } from '../components/base/Header';
import { Column, Heading, Padded, Page, useLayoutStyles, useListStyle } from '../components/base/layout';
import { MaterialRow } from '../components/pages/MaterialRow';
import { TextField } from '../components/base/TextField';
import { Text } from '../components/base/Text';
import { MATERIAL_SOURCES } from '../hydraulics/materials';
import { searchMaterials } from '../services/materialSearch';
import { calculatorEvents as events } from '../store/calculator/slice';

const NO_MATCH = 'No material matches. Try another word, or go back and type any n.';

export function RoughnessScreen({ navigation }) {
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const groups = searchMaterials(query);
  const list = useRef(null);

  function search(text) {
    setQuery(text);
    list.current.scrollTo({ y: 0, animated: false });
  }

  const pick = useCallback(
    (material) => {
      dispatch(events.materialPicked(material));
      navigation.popTo('Calculator');
    },
    [dispatch, navigation],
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
            onChangeText={search}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </Padded>
      </Column>
      {/* Edge to edge, Android does not resize the window for its keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={useLayoutStyles().fill}>
        <ScrollView ref={list} contentContainerStyle={useListStyle()} keyboardShouldPersistTaps="handled">
          {groups.map(({ category, materials }) => (
            <Fragment key={category}>
              <Heading>{category}</Heading>
              {materials.map((material) => (
                <MaterialRow key={material.id} material={material} onPick={pick} />
              ))}
            </Fragment>
          ))}
          <Padded>
            {groups.length === 0 ? (
              <Text>{NO_MATCH}</Text>
            ) : (
              <Text variant="small" ink="soft">
                {['Sources', ...MATERIAL_SOURCES].join('\n')}
              </Text>
            )}
          </Padded>
        </ScrollView>
      </KeyboardAvoidingView>
    </Page>
  );
}
