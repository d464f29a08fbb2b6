import { LIMITS } from '@quartermean/core';
import { Image, StyleSheet } from 'react-native';
import {
  ButtonRow,
  Card,
  DateTimeField,
  Disclosure,
  FieldRow,
  TextField,
} from '../../components/index.js';
import { useServices, useStores } from '../../contexts/AppContext.js';
import { EditLockContext } from '../../contexts/EditLockContext.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useSurveyEditor } from '../../hooks/useSurveyEditor.js';
import { getDefaultFileName, getSurveyFileName } from '../../lib/fileNames.js';

export function ReportForm({ survey }) {
  const { photos } = useServices();
  const { surveys } = useStores();
  const { updateSurvey } = useSurveyEditor(survey.id);
  const catchErrors = useErrorDialog();
  const bindText = (field) => ({
    value: survey[field],
    autoCapitalize: 'words',
    onChangeText: (text) => updateSurvey({ [field]: text }),
  });

  const chooseLogo = catchErrors('The logo was not added', async () => {
    const uri = await photos.pickImage('gallery');
    if (uri) updateSurvey({ logo: await photos.prepareLogo(uri) });
  });

  return (
    <>
      <Card title="Details">
        <FieldRow>
          <TextField label="Port" {...bindText('port')} />
          <DateTimeField
            label="Date"
            mode="date"
            value={survey.date}
            onChange={(date) => updateSurvey({ date })}
          />
        </FieldRow>
        <TextField label="Surveyor name" {...bindText('surveyor')} />
        <FieldRow>
          <TextField
            label="Signing for the vessel"
            placeholder="Name"
            {...bindText('signatoryName')}
          />
          <TextField label="Rank" {...bindText('signatoryRank')} />
        </FieldRow>
        <TextField
          multiline
          label="Remarks"
          maxLength={LIMITS.remarksLength}
          {...bindText('remarks')}
          autoCapitalize="sentences"
          autoCorrect
        />
        {/* The file name is not printed, so a signature does not lock it. */}
        <EditLockContext value={null}>
          <TextField
            label="File name"
            placeholder={getDefaultFileName(survey)}
            hint={getSurveyFileName(survey, 'pdf')}
            value={survey.fileName}
            onChangeText={(fileName) => surveys.setFileName(survey.id, fileName)}
          />
        </EditLockContext>
      </Card>
      <Disclosure
        title="Company and logo"
        summary={survey.company || 'Optional: remembered for your next survey'}
      >
        <TextField label="Company" {...bindText('company')} />
        {survey.logo && (
          <Image
            aria-label="Company logo"
            resizeMode="contain"
            source={{ uri: `data:image/png;base64,${survey.logo.pngBase64}` }}
            style={styles.logo}
          />
        )}
        <ButtonRow
          buttons={[
            { label: 'Choose logo', icon: 'image-outline', onPress: chooseLogo },
            survey.logo && { label: 'Remove logo', onPress: () => updateSurvey({ logo: null }) },
          ]}
        />
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({ logo: { height: 64 } });
