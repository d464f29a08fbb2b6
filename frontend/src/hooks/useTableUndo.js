import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';

/** `replaceTable` makes form changes that `undo` offers to reverse until the rows change again. */
export function useTableUndo({ rows, lcfReferenceLbp }, updateForm) {
  const { tableUndo } = useStores();
  const { message, previousTable, rowsAfter } = useStore(tableUndo);

  function replaceTable(changes, undoMessage) {
    tableUndo.setState({
      message: undoMessage,
      previousTable: { rows, lcfReferenceLbp },
      rowsAfter: changes.rows,
    });
    updateForm(changes);
  }

  const undo = rowsAfter === rows ? { message, onPress: () => updateForm(previousTable) } : null;
  return { replaceTable, undo };
}
