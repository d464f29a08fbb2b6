import { useStores } from '../contexts/AppContext.js';

/** Returns `showMenu(title, items)` for items `{ label, icon, onPress }`. Skips falsy items. */
export function useMenu() {
  const { dialogs } = useStores();
  return function showMenu(title, items) {
    const actions = items
      .filter(Boolean)
      .map(({ onPress, ...item }) => ({ ...item, value: onPress }));
    dialogs.showDialog({ title, actions }).then((onPress) => onPress?.());
  };
}
