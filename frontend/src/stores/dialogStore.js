import { createStore } from 'zustand';

/** Holds the one open dialog, which DialogHost renders. */
export function createDialogStore() {
  const store = createStore(() => ({ dialog: null }));

  function closeDialog(value = null) {
    const { dialog } = store.getState();
    store.setState({ dialog: null });
    dialog?.resolve(value);
  }

  /**
   * Resolves to the `value` of the pressed action, or to null if the dialog is dismissed.
   *
   * @param {{ title, message?, content?, actions?: { label, value, variant?, icon? }[],
   *   dismissLabel? }} dialog
   */
  function showDialog(dialog) {
    closeDialog();
    return new Promise((resolve) => store.setState({ dialog: { ...dialog, resolve } }));
  }

  async function askConfirmation({ confirmLabel, isDestructive = false, ...dialog }) {
    const action = {
      label: confirmLabel,
      value: true,
      variant: isDestructive ? 'danger' : 'primary',
    };
    return (await showDialog({ ...dialog, actions: [action] })) === true;
  }

  function showMessage(title, message) {
    return showDialog({ title, message, dismissLabel: 'OK' });
  }

  return { ...store, showDialog, closeDialog, askConfirmation, showMessage };
}
