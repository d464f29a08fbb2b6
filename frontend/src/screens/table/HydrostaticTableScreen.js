import { formatDraftRange, pickHydroRow, reinterpretLcf } from '@quartermean/core';
import { useCallback, useMemo, useRef } from 'react';
import { Banner, Button, EmptyState, Footer, Screen, ScrollArea } from '../../components/index.js';
import { useSectionExit } from '../../hooks/useSectionExit.js';
import { useTableAudit } from '../../hooks/useTableAudit.js';
import { useTableUndo } from '../../hooks/useTableUndo.js';
import { removeItem } from '../../lib/arrays.js';
import { updateRow } from '../../lib/tableEdits.js';
import { listDoubtNotes, listFaultNotes } from '../../lib/tableNotes.js';
import { findTableError, getLcfReference } from '../../lib/vesselForm.js';
import { HydrostaticCurves } from './HydrostaticCurves.js';
import { LcfConfirmation, STORED_LCF_CONVENTION } from './LcfConfirmation.js';
import { RowSourceButtons } from './RowSourceButtons.js';
import { TableEditor } from './TableEditor.js';
import { useTableMenu } from './useTableMenu.js';

export function HydrostaticTableScreen({ route, form, updateForm }) {
  const { rows, lbp } = form;
  // `from` and `to` are the drafts that a survey needs. A URL gives all three as strings.
  const { draft, from, to } = route.params;
  const editorRef = useRef(null);
  const exitButton = useSectionExit(form, 'Save table');
  const { replaceTable, undo } = useTableUndo(form, updateForm);
  const openMenu = useTableMenu(form, replaceTable);

  const audit = useTableAudit(rows);
  const notes = useMemo(
    () => [...listFaultNotes(rows), ...listDoubtNotes(rows, audit.doubtsByRow)],
    [rows, audit],
  );
  const unconfirmedRows = rows.filter((row) => row.isLcfUnconfirmed);

  const updateRows = useCallback(
    (update) => updateForm((current) => ({ rows: update(current.rows) })),
    [updateForm],
  );

  function changeCell({ index, column }, value) {
    const changes = column === 'lcf' ? { lcf: value, isLcfUnconfirmed: true } : { [column]: value };
    updateRows((current) => updateRow(current, index, changes));
  }

  function confirmTypedLcf(convention) {
    updateForm({
      rows: rows.map((row) =>
        row.isLcfUnconfirmed ? pickHydroRow(reinterpretLcf(row, convention, lbp)) : row,
      ),
      lcfReferenceLbp: getLcfReference(convention, lbp) ?? form.lcfReferenceLbp,
    });
  }

  return (
    <Screen
      title="Hydrostatic table"
      subtitle={form.name}
      action={
        rows.length > 0 && {
          icon: 'ellipsis-horizontal',
          label: 'Table options',
          onPress: openMenu,
        }
      }
    >
      <TableEditor
        ref={editorRef}
        rows={rows}
        notes={notes}
        lcfConvention={STORED_LCF_CONVENTION}
        initialDraft={draft && Number(draft)}
        onUpdateRows={updateRows}
        onChangeCell={changeCell}
        onDeleteRow={(index) => replaceTable({ rows: removeItem(rows, index) }, 'Row deleted')}
        header={
          <>
            {to && (
              <Banner
                tone="info"
                message={`The survey needs rows from ${formatDraftRange({ from: Number(from), to: Number(to) })}`}
              />
            )}
            {undo && (
              <Banner
                tone="success"
                message={undo.message}
                action={{ label: 'Undo', onPress: undo.onPress }}
              />
            )}
            <RowSourceButtons vesselId={form.id} onAddRow={() => editorRef.current.appendRow()} />
          </>
        }
        emptyState={
          <EmptyState
            icon="grid-outline"
            title="No rows yet"
            message="Photograph the trim and stability booklet, import a spreadsheet, or type the rows around your drafts."
          />
        }
        renderAside={({ isWide }) =>
          isWide &&
          rows.length > 0 && (
            <ScrollArea>
              <HydrostaticCurves audit={audit} />
            </ScrollArea>
          )
        }
        footer={
          <Footer>
            {unconfirmedRows.length > 0 && (
              <LcfConfirmation
                rows={unconfirmedRows}
                lbp={lbp}
                convention={STORED_LCF_CONVENTION}
                isConfirmed={false}
                onConfirm={confirmTypedLcf}
              />
            )}
            <Button variant="primary" disabled={findTableError(rows) !== null} {...exitButton} />
          </Footer>
        }
      />
    </Screen>
  );
}
