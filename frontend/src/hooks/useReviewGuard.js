import { useStores } from '../contexts/AppContext.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** Asks before unconfirmed rows are discarded. Returns useLeaveGuard's function. */
export function useReviewGuard(isActive = true) {
  const { dialogs } = useStores();
  return useLeaveGuard(isActive, () =>
    dialogs.askConfirmation({
      title: 'Discard these rows?',
      message: 'They are not saved until you press Confirm.',
      confirmLabel: 'Discard rows',
      dismissLabel: 'Keep checking',
      isDestructive: true,
    }),
  );
}
