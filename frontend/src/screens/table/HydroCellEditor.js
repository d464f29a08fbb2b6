import { HYDRO_COLUMNS, HYDRO_COLUMN_NAMES, describeRange } from '@quartermean/core';
import { CellEditor } from '../../components/index.js';
import { LCF_CONVENTION_LABELS } from './LcfConfirmation.js';

function findNextCell({ index, column }, rowCount) {
  const nextColumn = HYDRO_COLUMN_NAMES[HYDRO_COLUMN_NAMES.indexOf(column) + 1];
  if (nextColumn) return { index, column: nextColumn };
  return index + 1 < rowCount ? { index: index + 1, column: HYDRO_COLUMN_NAMES[0] } : null;
}

export function HydroCellEditor({
  rows,
  notes,
  selection,
  lcfConvention,
  onSelect,
  ...editorProps
}) {
  const { index, column } = selection;
  const { label, range } = HYDRO_COLUMNS[column];
  const nextCell = findNextCell(selection, rows.length);
  const note = notes.find(
    (candidate) =>
      candidate.index === index && candidate.detail && candidate.columns.includes(column),
  );
  const defaultHint =
    column === 'lcf' ? LCF_CONVENTION_LABELS[lcfConvention] : describeRange(range);

  return (
    <CellEditor
      selection={selection}
      label={label}
      range={range}
      hint={note?.detail ?? defaultHint}
      value={rows[index][column]}
      onNext={nextCell ? () => onSelect(nextCell) : undefined}
      {...editorProps}
    />
  );
}
