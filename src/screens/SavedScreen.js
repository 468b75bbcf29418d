import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DeleteDialog } from '../components/DeleteDialog';
import { Header } from '../components/Header';
import { Padded, Page } from '../components/layout';
import { Notice } from '../components/Notice';
import { SavedRow } from '../components/SavedRow';
import { useListStyle } from '../components/ScrollPage';
import { SAVED_FAULTS } from '../components/storageMessages';
import { Type } from '../components/Type';
import { structureOf } from '../hydraulics';
import { formatDate } from '../services/dates';
import { outcomeOf } from '../services/record';
import { calculatorEvents as events } from '../store/calculatorSlice';
import { deleteRecord, loadSaved, selectNewestFirst } from '../store/savedSlice';
import { selectDecimals } from '../store/settingsSlice';

const EMPTY = (
  <Padded>
    <Type>No saved calculations yet. Run one and tap Save.</Type>
  </Padded>
);

export function SavedScreen({ navigation }) {
  const dispatch = useDispatch();
  const records = useSelector(selectNewestFirst);
  const isLoaded = useSelector((state) => state.saved.isLoaded);
  const fault = useSelector((state) => state.saved.fault);
  const decimals = useSelector(selectDecimals);
  const [toDelete, setToDelete] = useState(null);

  // Another browser tab may have changed the list.
  useFocusEffect(
    useCallback(() => {
      dispatch(loadSaved());
    }, [dispatch]),
  );

  const open = useCallback(
    (record) => {
      dispatch(events.recordOpened(record));
      navigation.navigate('Calculator');
    },
    [dispatch, navigation],
  );

  const closeDialog = () => setToDelete(null);

  return (
    <Page>
      <Header title="Saved" onBack={navigation.goBack} />
      <FlatList
        data={records}
        extraData={decimals}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={useListStyle()}
        ListHeaderComponent={fault ? <Notice role="alert" {...SAVED_FAULTS[fault]} /> : null}
        ListEmptyComponent={isLoaded && !fault ? EMPTY : null}
        renderItem={({ item }) => (
          <SavedRow
            record={item}
            structure={structureOf(item.structureType)}
            outcome={outcomeOf(item, decimals)}
            date={formatDate(item.updatedAt)}
            onOpen={open}
            onDelete={setToDelete}
          />
        )}
      />
      {toDelete ? (
        <DeleteDialog
          name={toDelete.name}
          outcome={outcomeOf(toDelete, decimals)}
          date={formatDate(toDelete.updatedAt)}
          onDelete={() => dispatch(deleteRecord(toDelete.id)).unwrap().then(closeDialog)}
          onClose={closeDialog}
        />
      ) : null}
    </Page>
  );
}
