import { useStores } from '../contexts/AppContext.js';

/** Returns `catchErrors(title, task)`, which wraps an async task so that a failure is shown. */
export function useErrorDialog() {
  const { dialogs } = useStores();
  return function catchErrors(title, task) {
    return async (...args) => {
      try {
        await task(...args);
      } catch (error) {
        dialogs.showMessage(title, error.message);
      }
    };
  };
}
