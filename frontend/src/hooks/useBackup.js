import {
  BACKUP_FILE,
  assertFileSize,
  formatCount,
  readBackupFile,
  writeBackupFile,
} from '@quartermean/core';
import { Progress } from '../components/index.js';
import { useServices, useStores } from '../contexts/AppContext.js';
import { formatLocalDate } from '../lib/dates.js';
import { useErrorDialog } from './useErrorDialog.js';
import { APP_FILE_MIME_TYPE, CONFLICT_ACTIONS } from './useSurveyFile.js';

export function useBackup() {
  const { files } = useServices();
  const { surveys, vessels, dialogs } = useStores();
  const catchErrors = useErrorDialog();

  function showProgress(title) {
    dialogs.showDialog({
      title,
      content: <Progress message="Many surveys can take a minute." />,
      dismissLabel: 'Hide',
    });
  }

  async function createBackup() {
    showProgress('Backing up');
    const text = writeBackupFile(await surveys.readAllSurveys());
    dialogs.closeDialog();
    await files.shareTextFile({
      fileName: `Quartermean backup ${formatLocalDate(new Date())}.${BACKUP_FILE.extension}`,
      text,
      mimeType: APP_FILE_MIME_TYPE,
    });
    const damagedCount = surveys.getState().damagedIds.length;
    if (damagedCount > 0) {
      dialogs.showMessage(
        'The backup is not complete',
        `${formatCount(damagedCount, 'damaged survey')} could not be included.`,
      );
    }
  }

  async function groupByImportStatus(backupSurveys) {
    const groups = { new: [], duplicate: [], conflict: [] };
    for (const survey of backupSurveys)
      groups[(await surveys.classifyImport(survey)).status].push(survey);
    return groups;
  }

  function askConflictResolution(conflictCount) {
    if (conflictCount === 0) return { shouldReplace: false };
    return dialogs.showDialog({
      title: 'Different copies are on this device',
      message: `This device has another version of ${formatCount(conflictCount, 'survey')} in the backup.`,
      actions: CONFLICT_ACTIONS,
    });
  }

  async function restoreBackup() {
    const file = await files.pickFile();
    if (!file) return;
    assertFileSize(file.size, BACKUP_FILE);
    showProgress('Restoring');
    const warnings = [];
    const groups = await groupByImportStatus(
      readBackupFile(await file.text(), { onWarning: (message) => warnings.push(message) }),
    );
    const resolution = await askConflictResolution(groups.conflict.length);
    if (!resolution) return;

    let savedCount = 0;
    const incomingSurveys = [...groups.new, ...groups.conflict];
    for (const survey of incomingSurveys) {
      if ((await surveys.importSurvey(survey, resolution)).isSaved) savedCount += 1;
    }
    // Newest first, so that a vessel is restored from her latest snapshot.
    incomingSurveys.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
    incomingSurveys.forEach(vessels.ensureVesselForSurvey);

    const lines = [
      groups.duplicate.length > 0 && `Already on this device: ${groups.duplicate.length}.`,
      savedCount < incomingSurveys.length &&
        `Could not be stored: ${incomingSurveys.length - savedCount}. Keep the backup file.`,
      ...warnings,
    ];
    dialogs.showMessage(
      `${formatCount(savedCount, 'survey')} restored`,
      lines.filter(Boolean).join('\n') || null,
    );
  }

  return {
    createBackup: catchErrors('The backup was not saved', createBackup),
    restoreBackup: catchErrors('The backup was not restored', restoreBackup),
  };
}
