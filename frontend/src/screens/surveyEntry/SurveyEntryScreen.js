import { PHASE_LABELS, calculateSurvey, findDoubtsInUse, formatTonnes } from '@quartermean/core';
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

function PhaseTabs({ phase, isInitialDone, isFinalDone, onChange }) {
  const options = [
    { value: 'initial', label: PHASE_LABELS.initial, icon: isInitialDone && 'checkmark-circle' },
    { value: 'final', label: PHASE_LABELS.final, icon: isFinalDone && 'checkmark-circle' },
  ];
  return (
    <SegmentedControl
      isTabList
      label="Survey"
      options={options}
      value={phase}
      onChange={onChange}
    />
  );
}

export function SurveyEntryScreen({ navigation, route, survey }) {
  const { surveyId } = route.params;
  const phase = route.params.phase === 'final' ? 'final' : 'initial';
  const { workings } = calculateSurvey(survey);
  // The inputs and the net displacement update first; the long working follows.
  const deferredSurvey = useDeferredValue(survey);

  const selectPhase = (nextPhase) => navigation.setParams({ phase: nextPhase });
  const openSheets = () => navigation.navigate('CalculationSheets', { surveyId }, { pop: true });

  return (
    <Screen
      title="Draft survey"
      tabs={
        <PhaseTabs
          phase={phase}
          isInitialDone={workings.initial.netDisplacement !== null}
          isFinalDone={workings.final.netDisplacement !== null}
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
