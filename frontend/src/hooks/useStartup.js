import { useCallback } from 'react';
import { useServices, useStores } from '../contexts/AppContext.js';
import { useAsyncResult } from './useAsyncResult.js';

export function useStartup() {
  const { loadFonts, hideSplashScreen } = useServices();
  const { loadSummaries } = useStores();

  const startApp = useCallback(async () => {
    // A font that fails to load leaves the system font in use, which must not block a survey.
    const [summaries] = await Promise.allSettled([loadSummaries(), loadFonts()]);
    hideSplashScreen();
    if (summaries.status === 'rejected') throw summaries.reason;
  }, [loadSummaries, loadFonts, hideSplashScreen]);

  const { status, reload } = useAsyncResult(startApp);
  return { status, retryStartup: reload };
}
