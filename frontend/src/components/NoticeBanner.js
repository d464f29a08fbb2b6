import { formatCount } from '@quartermean/core';
import { useStores } from '../contexts/AppContext.js';
import { Banner } from './Banner.js';

/** Shows what a table reader skipped or converted. Several notices open in a dialog. */
export function NoticeBanner({ notices }) {
  const { dialogs } = useStores();
  if (notices.length === 0) return null;
  if (notices.length === 1) return <Banner tone="warning" message={notices[0]} />;

  const title = `${formatCount(notices.length, 'note')} on how this was read`;
  function showNotices() {
    dialogs.showMessage(title, notices.join('\n\n'));
  }
  return <Banner tone="warning" message={title} action={{ label: 'Show', onPress: showNotices }} />;
}
