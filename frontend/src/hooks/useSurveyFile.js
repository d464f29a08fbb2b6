import {
  SURVEY_FILE,
  assertFileSize,
  calculateSurvey,
  describeCargo,
  isSigned,
  readSurveyFile,
  writeSurveyFile,
} from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { ValueList, showToast } from '../components/index.js';
import { useServices, useStores } from '../contexts/AppContext.js';
import { formatTimestamp } from '../lib/dates.js';
import { getSurveyFileName } from '../lib/fileNames.js';
import { useErrorDialog } from './useErrorDialog.js';

/** A JSON type would make some mail apps append ".json" to the file name. */
export const APP_FILE_MIME_TYPE = 'application/octet-stream';

export const CONFLICT_ACTIONS = [
  { label: 'Keep both', value: { shouldReplace: false }, variant: 'primary' },
  { label: 'Replace', value: { shouldReplace: true } },
];

function describeCopy(survey) {
  const { cargo } = calculateSurvey(survey);
  const figure = cargo === null ? 'Not complete' : describeCargo(cargo);
  return `${figure}${isSigned(survey) ? ', signed' : ''}\nEdited ${formatTimestamp(survey.updatedAt)}`;
}

export function useSurveyFile() {
  const navigation = useNavigation();
  const { files } = useServices();
  const { surveys, dialogs } = useStores();
  const catchErrors = useErrorDialog();

  function askConflictResolution(existing, imported) {
    const items = [
      { label: 'On this device', text: describeCopy(existing) },
      { label: 'In the file', text: describeCopy(imported) },
    ];
    return dialogs.showDialog({
      title: 'A different copy of this survey is on this device',
      content: <ValueList items={items} />,
      actions: CONFLICT_ACTIONS,
    });
  }

  /** Resolves to the id of the survey on the device, or to null if the user cancels. */
  async function storeSurvey(survey) {
    const { status, existing } = await surveys.classifyImport(survey);
    if (status === 'duplicate') {
      showToast('This survey is already on this device');
      return existing.id;
    }
    const resolution =
      status === 'conflict'
        ? await askConflictResolution(existing, survey)
        : { shouldReplace: false };
    if (!resolution) return null;
    const { id, isSaved } = await surveys.importSurvey(survey, resolution);
    if (isSaved) showToast('Survey imported');
    return id;
  }

  async function importFile(file) {
    if (!file) return;
    assertFileSize(file.size, SURVEY_FILE);
    const warnings = [];
    const survey = readSurveyFile(await file.text(), {
      onWarning: (message) => warnings.push(message),
    });
    if (warnings.length > 0) await dialogs.showMessage('This file was altered', warnings[0]);
    const surveyId = await storeSurvey(survey);
    if (surveyId) navigation.navigate('CalculationSheets', { surveyId }, { pop: true });
  }

  return {
    importSurveyFile: catchErrors('The file was not opened', importFile),
    pickSurveyFile: catchErrors('The file was not opened', async () =>
      importFile(await files.pickFile()),
    ),
    saveSurveyFile: catchErrors('The survey file was not saved', (survey) =>
      files.shareTextFile({
        fileName: getSurveyFileName(survey, SURVEY_FILE.extension),
        text: writeSurveyFile(survey),
        mimeType: APP_FILE_MIME_TYPE,
      }),
    ),
  };
}
