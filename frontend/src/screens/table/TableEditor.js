import { LIMITS } from '@quartermean/core';
import { useCallback, useImperativeHandle, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Grid } from '../../components/index.js';
import { useHydroColumns } from '../../hooks/useHydroColumns.js';
import { useLayout } from '../../hooks/useLayout.js';
import { insertItem } from '../../lib/arrays.js';
import { createEmptyRow, findRowIndexAtDraft } from '../../lib/tableEdits.js';
import { findNextNotedCell } from '../../lib/tableNotes.js';
import { colors, commonStyles, spacing } from '../../theme.js';
import { HydroCellEditor } from './HydroCellEditor.js';
import { TableNavigationBar } from './TableNavigationBar.js';

/**
 * The editable hydrostatic grid, for a vessel's table and for rows under review. `header` and
 * `footer` give way to the cell editor. `renderAside` adds a pane beside
 * the grid on a wide screen, and below it otherwise.
 */
export function TableEditor({
  ref,
  rows,
  notes,
  lcfConvention,
  baseTone,
  initialDraft,
  header,
  footer,
  emptyState,
  renderAside,
  onUpdateRows,
  onChangeCell,
  onDeleteRow,
}) {
  const { isWide } = useLayout();
  const columns = useHydroColumns(rows, lcfConvention);
  const createDraftCursor = (draft) => ({
    index: findRowIndexAtDraft(rows, draft),
    column: 'draft',
    isEditing: false,
  });
  const [cursor, setCursor] = useState(() =>
    initialDraft === undefined ? null : createDraftCursor(initialDraft),
  );
  const selectedRow = rows[cursor?.index];
  const selection = selectedRow ? cursor : null;
  const isEditing = selection?.isEditing ?? false;

  const editCell = useCallback((cell) => setCursor({ ...cell, isEditing: true }), []);
  const editNextNote = () => editCell(findNextNotedCell(notes, selection));

  function insertRow(index) {
    if (rows.length >= LIMITS.tableRows) return;
    onUpdateRows((current) => insertItem(current, index, createEmptyRow()));
    editCell({ index, column: 'draft' });
  }

  function deleteSelectedRow() {
    setCursor(null);
    onDeleteRow(selection.index);
  }

  useImperativeHandle(ref, () => ({ appendRow: () => insertRow(rows.length) }));

  const aside = renderAside({ row: selectedRow, column: selection?.column, isWide, isEditing });

  return (
    <>
      <View style={[commonStyles.fill, isWide && styles.sideBySide]}>
        <View style={commonStyles.fill}>
          {!isEditing && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.header}
              contentContainerStyle={styles.headerContent}
            >
              {header}
              {rows.length > 0 && (
                <TableNavigationBar
                  rowCount={rows.length}
                  notes={notes}
                  onGoToDraft={(draft) => setCursor(createDraftCursor(draft))}
                  onNextNote={editNextNote}
                />
              )}
            </ScrollView>
          )}
          {rows.length === 0 ? (
            emptyState
          ) : (
            <Grid
              rows={rows}
              columns={columns}
              notes={notes}
              selection={selection}
              baseTone={baseTone}
              onSelect={editCell}
              onAction={onUpdateRows}
            />
          )}
        </View>
        {aside && <View style={isWide && styles.aside}>{aside}</View>}
      </View>
      {isEditing ? (
        <HydroCellEditor
          rows={rows}
          notes={notes}
          selection={selection}
          lcfConvention={lcfConvention}
          tools={[
            notes.length > 0 && {
              icon: 'warning-outline',
              label: 'Next cell to check',
              onPress: editNextNote,
            },
            { icon: 'trash-outline', label: 'Delete row', onPress: deleteSelectedRow },
            {
              icon: 'add-circle-outline',
              label: 'Add row',
              onPress: () => insertRow(selection.index + 1),
            },
          ]}
          onSelect={editCell}
          onChange={(value) => onChangeCell(selection, value)}
          onDone={() => setCursor({ ...selection, isEditing: false })}
        />
      ) : (
        footer
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  header: { flexGrow: 0, maxHeight: '55%' },
  headerContent: { gap: spacing.sm, padding: spacing.sm },
  aside: { flex: 1, borderLeftWidth: 1, borderColor: colors.rule },
});
