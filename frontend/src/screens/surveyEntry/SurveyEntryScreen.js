import {
  PHASES,
  PHASE_LABELS,
  calculateSurvey,
  findDoubtsInUse,
  formatTonnes,
} from '@quartermean/core';
import { useDeferredValue } from 'react';
import { ResultBar, Screen, SegmentedControl, SplitView } from '../../components/index.js';
import { LiveWorking } from './LiveWorking.js';
import { ReadingForm } from './ReadingForm.js';
import { SurveyNotices } from './SurveyNotices.js';

function describeResult(vessel, working) {
  if (working.outOfRange) return { text: 'Outside table', tone: 'error' };
  const [firstMissing, ...otherMissing] = working.missingInputs;
  if (firstMissing) {
    const remainder = otherMissing.length > 0 ? ` and ${otherMissing.length} more` : '';
    return { text: `Missing: ${firstMissing.label}${remainder}`, tone: 'neutral' };
  }
  return findDoubtsInUse(vessel, working).length > 0
    ? { text: 'Rests on a doubted table row', tone: 'warning' }
    : null;
}

export function SurveyEntryScreen({ navigation, route, survey }) {
  const phase = route.params.phase === 'final' ? 'final' : 'initial';
  const { workings } = calculateSurvey(survey);
  // The inputs and the net displacement update first; the long working follows.
  const deferredSurvey = useDeferredValue(survey);

  const selectPhase = (nextPhase) => navigation.setParams({ phase: nextPhase });
  const openSheets = () =>
    navigation.navigate('CalculationSheets', { surveyId: survey.id }, { pop: true });
  const phaseOptions = PHASES.map((value) => ({
    value,
    label: PHASE_LABELS[value],
    icon: workings[value].netDisplacement !== null && 'checkmark-circle',
  }));

  return (
    <Screen
      title="Draft survey"
      tabs={
        <SegmentedControl
          isTabList
          label="Survey"
          options={phaseOptions}
          value={phase}
          onChange={selectPhase}
        />
      }
      subtitle={survey.vesselSnapshot.name}
      action={{ icon: 'document-text-outline', label: 'Calculation sheets', onPress: openSheets }}
    >
      <SplitView key={phase} secondary={<LiveWorking survey={deferredSurvey} phase={phase} />}>
        <SurveyNotices survey={survey} />
        <ReadingForm survey={survey} phase={phase} />
      </SplitView>
      <ResultBar
        label={`${PHASE_LABELS[phase]} net displacement`}
        figure={formatTonnes(workings[phase].netDisplacement)}
        note={describeResult(survey.vesselSnapshot, workings[phase])}
        testID="net-displacement"
        action={
          phase === 'initial'
            ? { label: 'Final survey', onPress: () => selectPhase('final') }
            : { label: 'Sheets', onPress: openSheets }
        }
      />
    </Screen>
  );
}
