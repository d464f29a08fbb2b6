import {
  LIMITS,
  formatCount,
  mergeRows,
  pickHydroRow,
  reinterpretLcf,
  suggestConventionOfRows,
} from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ButtonRow, EmptyState, Footer, NoticeBanner, Typography } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { useReviewGuard } from '../../hooks/useReviewGuard.js';
import { useTableAudit } from '../../hooks/useTableAudit.js';
import { useTableUndo } from '../../hooks/useTableUndo.js';
import { removeItem } from '../../lib/arrays.js';
import { updateRow } from '../../lib/tableEdits.js';
import { listConflictNotes, listDoubtNotes, listFaultNotes } from '../../lib/tableNotes.js';
import { getLcfReference } from '../../lib/vesselForm.js';
import { LcfConfirmation, STORED_LCF_CONVENTION } from '../table/LcfConfirmation.js';
import { TableEditor } from '../table/TableEditor.js';

function proposeConvention(pages, lbp) {
  const printedConvention = pages.find(({ lcfPrinted }) => lcfPrinted)?.lcfPrinted;
  return printedConvention ?? suggestConventionOfRows(pages[0].rows, lbp) ?? STORED_LCF_CONVENTION;
}

/** The review step of an import or a photograph. `review` is the result of useTableReview. */
export function TableReview({
  form,
  updateForm,
  review,
  status,
  buttons,
  renderAside = () => null,
}) {
  const { rows, pages, confirmedConvention, updateRows } = review;
  const navigation = useNavigation();
  const { dialogs } = useStores();
  const leaveScreen = useReviewGuard();
  const { replaceTable } = useTableUndo(form, updateForm);

  const proposedConvention = useMemo(() => proposeConvention(pages, form.lbp), [pages, form.lbp]);
  const convention = confirmedConvention ?? proposedConvention;
  const convertedRows = useMemo(
    () => rows.map((row) => pickHydroRow(reinterpretLcf(row, convention, form.lbp))),
    [rows, convention, form.lbp],
  );
  const { doubtsByRow } = useTableAudit(rows);
  const conflicts = useMemo(
    () => listConflictNotes(convertedRows, form.rows),
    [convertedRows, form.rows],
  );
  const notes = useMemo(
    () => [...listFaultNotes(rows), ...listDoubtNotes(rows, doubtsByRow), ...conflicts],
    [rows, doubtsByRow, conflicts],
  );
  const hasRepeatedDraft = notes.some(({ isRepeated }) => isRepeated);

  function confirmUnclearCells() {
    const unclearCount = rows.flatMap(({ doubtful = [] }) => doubtful).length;
    if (unclearCount === 0) return true;
    return dialogs.askConfirmation({
      title: `${formatCount(unclearCount, 'hard-to-read cell')} not checked`,
      message: 'The photograph is not kept after Confirm.',
      confirmLabel: 'Confirm anyway',
      dismissLabel: 'Keep checking',
    });
  }

  async function confirmRows() {
    const mergedRows = mergeRows(form.rows, convertedRows);
    if (mergedRows.length > LIMITS.tableRows) {
      await dialogs.showMessage(
        'Too many rows',
        `The table would have ${mergedRows.length} rows. The limit is ${LIMITS.tableRows}.`,
      );
    } else if (await confirmUnclearCells()) {
      const replacedText = conflicts.length > 0 ? `, ${conflicts.length} replaced` : '';
      replaceTable(
        { rows: mergedRows, lcfReferenceLbp: getLcfReference(convention, form.lbp) },
        `${formatCount(mergedRows.length - form.rows.length, 'row')} added${replacedText}`,
      );
      leaveScreen(navigation.goBack);
    }
  }

  const confirmButton = {
    label: 'Confirm',
    variant: 'primary',
    disabled: !confirmedConvention || hasRepeatedDraft || rows.length === 0,
    onPress: confirmRows,
  };

  return (
    <TableEditor
      rows={rows}
      notes={notes}
      lcfConvention={convention}
      baseTone="info"
      renderAside={renderAside}
      onUpdateRows={updateRows}
      onChangeCell={({ index, column }, value) =>
        updateRows((current) => updateRow(current, index, { [column]: value }))
      }
      onDeleteRow={(index) => updateRows((current) => removeItem(current, index))}
      emptyState={<EmptyState icon="grid-outline" title="No new rows are left" />}
      header={
        <>
          {status}
          <NoticeBanner notices={[...new Set(pages.flatMap(({ notices }) => notices))]} />
        </>
      }
      footer={
        <Footer>
          {hasRepeatedDraft && (
            <Typography variant="captionBold" tone="error">
              A draft appears twice with different figures. Keep one of the rows.
            </Typography>
          )}
          {conflicts.length > 0 && (
            <Typography
              variant="captionBold"
              tone="warning"
            >{`${formatCount(conflicts.length, 'saved row')} will be replaced`}</Typography>
          )}
          {rows.length > 0 && (
            <LcfConfirmation
              rows={rows}
              lbp={form.lbp}
              convention={convention}
              isConfirmed={confirmedConvention !== null}
              onConfirm={review.confirmConvention}
            />
          )}
          <ButtonRow buttons={[...buttons, confirmButton]} />
        </Footer>
      }
    />
  );
}
