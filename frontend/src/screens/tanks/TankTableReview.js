import { createCalibration, formatCount } from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  ButtonRow,
  CellEditor,
  Footer,
  Grid,
  NoticeBanner,
  Typography,
} from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useReviewGuard } from '../../hooks/useReviewGuard.js';
import { removeItem, replaceItem } from '../../lib/arrays.js';
import {
  convertRowsToTable,
  convertTableToRows,
  createTankColumns,
  listTankNotes,
} from '../../lib/tankTableRows.js';
import { spacing } from '../../theme.js';
import { TankTableUnits } from './TankTableUnits.js';

/** Edits a `table` from readTankTable, or a saved one if not `isNew`. */
export function TankTableReview({ table, isNew, buttons, onSave }) {
  const navigation = useNavigation();
  const { dialogs } = useStores();
  const catchErrors = useErrorDialog();
  const initialRows = useMemo(() => convertTableToRows(table), [table]);
  const [rows, setRows] = useState(initialRows);
  const [selection, setSelection] = useState(null);
  const leaveScreen = useReviewGuard(isNew || rows !== initialRows);
  const columns = useMemo(() => createTankColumns(table.trims), [table]);
  const notes = useMemo(() => listTankNotes(rows, table.trims), [rows, table]);

  const confirmTable = catchErrors('The table was not saved', async () => {
    const edited = { ...table, ...convertRowsToTable(rows, table.trims) };
    const units = await dialogs.showDialog({
      title: 'Confirm the unit and the sign',
      content: <TankTableUnits table={edited} onDone={dialogs.closeDialog} />,
    });
    if (!units) return;
    onSave(createCalibration(edited, units));
    leaveScreen(navigation.goBack);
  });

  function selectNextNote() {
    const note = notes.find(({ index }) => index > (selection?.index ?? -1)) ?? notes[0];
    setSelection({ index: note.index, column: note.columns[0] });
  }

  function deleteSelectedRow() {
    setRows(removeItem(rows, selection.index));
    setSelection(null);
  }

  const nextNoteButton = notes.length > 0 && {
    icon: 'warning-outline',
    label: `${notes.length} to check`,
    onPress: selectNextNote,
  };

  return (
    <>
      <View style={{ gap: spacing.sm, padding: spacing.sm }}>
        <Typography variant="caption">
          {formatCount(rows.length, 'sounding')}
          {isNew ? ', as printed' : ' in metres; trim is + by the stern'}
        </Typography>
        <NoticeBanner notices={table.notices} />
      </View>
      <Grid
        rows={rows}
        columns={columns}
        notes={notes}
        selection={selection}
        baseTone={isNew ? 'info' : undefined}
        onSelect={setSelection}
      />
      {selection ? (
        <CellEditor
          selection={selection}
          label={columns[selection.column].label}
          range={columns[selection.column].range}
          value={rows[selection.index][selection.column]}
          tools={[
            nextNoteButton,
            { icon: 'trash-outline', label: 'Delete row', onPress: deleteSelectedRow },
          ]}
          onChange={(value) =>
            setRows(
              replaceItem(
                rows,
                selection.index,
                replaceItem(rows[selection.index], selection.column, value),
              ),
            )
          }
          onDone={() => setSelection(null)}
        />
      ) : (
        <Footer>
          <ButtonRow
            buttons={[
              nextNoteButton,
              ...buttons,
              { label: 'Confirm', variant: 'primary', onPress: confirmTable },
            ]}
          />
        </Footer>
      )}
    </>
  );
}
