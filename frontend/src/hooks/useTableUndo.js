import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';

/** `replaceRows` makes a change that `undo` offers to reverse until the rows change again. */
export function useTableUndo(form, updateForm) {
  const { tableUndo } = useStores();
  const { message, rowsBefore, rowsAfter } = useStore(tableUndo);

  function replaceRows(rows, undoMessage) {
    tableUndo.setState({ message: undoMessage, rowsBefore: form.rows, rowsAfter: rows });
    updateForm({ rows });
  }

  const undo =
    rowsAfter === form.rows ? { message, onPress: () => updateForm({ rows: rowsBefore }) } : null;
  return { replaceRows, undo };
}
