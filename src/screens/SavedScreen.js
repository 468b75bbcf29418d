import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/base/Button';
import { TableNotShared } from '../components/base/TableNotShared';
import { useAttempt } from '../components/base/useAttempt';
import { DeleteDialog } from '../components/records/DeleteDialog';
import { Header } from '../components/base/Header';
import { Padded, Page, useListStyle } from '../components/base/layout';
import { SavedRow } from '../components/records/SavedRow';
import { Text } from '../components/base/Text';
import { describeVerdict, fullNameOf, outcomeLine, planOf } from '../hydraulics';
import { formatTime } from '../services/dates';
import { calculationFrom, outcomeOf } from '../services/records/record';
import { shareSaved } from '../services/tables/shareSaved';
import { calculatorEvents as events } from '../store/calculator/slice';
import { selectHasUnsavedEdits } from '../store/draftsSlice';
import { deleteRecord, loadSaved, selectNewestFirst, selectRecord } from '../store/savedSlice';
import { selectDecimals, selectSettings } from '../store/settingsSlice';
import { SavedFaults } from './SavedFaults';

const LEAST_ROW_HEIGHT = 75;

const EMPTY = (
  <Padded>
    <Text>No saved calculations yet. Run one and tap Save.</Text>
  </Padded>
);

const RecordRow = memo(function RecordRow({ record, ...events }) {
  const calculation = calculationFrom(record);
  const { structure } = planOf(calculation);
  const decimals = useSelector(selectDecimals);
  const verdict =
    calculation.result?.status === 'solved' ? describeVerdict(calculation, decimals) : undefined;
  return (
    <SavedRow
      record={record}
      icon={structure.icon}
      outcome={outcomeLine(calculation, decimals)}
      miss={verdict?.shortfall}
      about={`${fullNameOf(structure)}  ·  ${formatTime(record.updatedAt)}`}
      hasEdits={useSelector((state) => selectHasUnsavedEdits(state, record.id))}
      {...events}
    />
  );
});

export function SavedScreen({ navigation }) {
  const dispatch = useDispatch();
  const records = useSelector(selectNewestFirst);
  const isLoaded = useSelector((state) => state.saved.isLoaded);
  const fault = useSelector((state) => state.saved.fault);
  const decimals = useSelector(selectDecimals);
  const unitSystem = useSelector((state) => selectSettings(state).defaultUnits);
  const { attempt, isBusy, error } = useAttempt();
  const { height } = useWindowDimensions();
  const [idToDelete, setIdToDelete] = useState(null);
  const toDelete = useSelector((state) => selectRecord(state, idToDelete));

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

  const askToDelete = useCallback(({ id }) => setIdToDelete(id), []);
  const closeDialog = () => setIdToDelete(null);

  return (
    <Page>
      <Header title="Saved" onBack={navigation.goBack}>
        <Button
          testID="saved-share"
          tone="onCover"
          label="Share"
          aria-label="Share all as a CSV table"
          disabled={records.length === 0 || isBusy}
          onPress={() => attempt(async () => shareSaved(records, unitSystem))}
        />
      </Header>
      {error ? <TableNotShared /> : null}
      <FlatList
        data={records}
        initialNumToRender={Math.ceil(height / LEAST_ROW_HEIGHT) - 1}
        windowSize={5}
        contentContainerStyle={useListStyle()}
        ListHeaderComponent={SavedFaults}
        ListEmptyComponent={isLoaded && !fault ? EMPTY : null}
        renderItem={({ item }) => <RecordRow record={item} onOpen={open} onDelete={askToDelete} />}
      />
      {toDelete ? (
        <DeleteDialog
          name={toDelete.name}
          outcome={outcomeOf(toDelete, decimals)}
          date={formatTime(toDelete.updatedAt)}
          onDelete={() => dispatch(deleteRecord(toDelete)).unwrap().then(closeDialog)}
          onClose={closeDialog}
        />
      ) : null}
    </Page>
  );
}
