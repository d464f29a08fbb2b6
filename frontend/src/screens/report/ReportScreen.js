import { PHASES, runChecks } from '@quartermean/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ButtonRow,
  CargoCard,
  CheckList,
  Footer,
  ResultBlockers,
  Screen,
  ScrollArea,
} from '../../components/index.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useFindingNavigation } from '../../hooks/useFindingNavigation.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useSurveyFile } from '../../hooks/useSurveyFile.js';
import { buildReportHtml } from '../../report/buildReportHtml.js';
import { commonStyles } from '../../theme.js';
import { ReportForm } from './ReportForm.js';
import { ReportView } from './ReportView';
import { SignaturesCard } from './SignaturesCard.js';

const LivePreview = memo(function LivePreview({ survey }) {
  return (
    <View style={commonStyles.fill}>
      <ReportView html={buildReportHtml(survey)} />
    </View>
  );
});

export function ReportScreen({ navigation, survey }) {
  const { isWide } = useLayout();
  const { saveSurveyFile } = useSurveyFile();
  const openField = useFindingNavigation(survey);
  const previewedSurvey = useDebouncedValue(survey);
  const isComplete = survey.status === 'complete';

  return (
    <Screen title="Report" subtitle={survey.vesselSnapshot.name}>
      <View style={styles.panes}>
        <ScrollArea>
          <ResultBlockers survey={survey} onOpenField={openField} />
          {isComplete && <CargoCard survey={survey} />}
          <ReportForm survey={survey} />
          {isComplete && (
            <CheckList
              title="Checks before signing"
              survey={survey}
              phases={PHASES}
              findings={runChecks(survey)}
              onOpenFinding={openField}
            />
          )}
          <SignaturesCard survey={survey} />
        </ScrollArea>
        {isWide && isComplete && <LivePreview survey={previewedSurvey} />}
      </View>
      <Footer>
        <ButtonRow
          buttons={[
            { label: 'Save survey file', onPress: () => saveSurveyFile(survey) },
            {
              label: 'Generate PDF',
              variant: 'primary',
              disabled: !isComplete,
              onPress: () => navigation.navigate('ReportPreview', { surveyId: survey.id }),
            },
          ]}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
