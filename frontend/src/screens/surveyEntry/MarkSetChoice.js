import {
  MARK_SET_LABELS,
  describeMarkPosition,
  findAmbiguousStations,
  formatExactNumber,
  getMarkDistances,
} from '@quartermean/core';
import { Banner, RadioList, Typography } from '../../components/index.js';

const BY_MEAN_DRAFT = { value: null, title: 'By the mean draft', detail: 'The standard rule' };

export function MarkSetChoice({ vessel, markSets, station, onChange }) {
  const question = `Which ${station.label.toLowerCase()} marks were read?`;
  const setOptions = [1, 2].map((markSet) => ({
    value: markSet,
    title: MARK_SET_LABELS[markSet],
    detail: describeMarkPosition(station, getMarkDistances(vessel, markSet)[station.distanceField]),
  }));
  return (
    <>
      <Typography variant="label">{question}</Typography>
      <RadioList
        label={question}
        options={[BY_MEAN_DRAFT, ...setOptions]}
        value={markSets[station.key]}
        onChange={(markSet) => onChange({ markSets: { ...markSets, [station.key]: markSet } })}
      />
    </>
  );
}

/** Asks about each station whose own draft indicates the other mark set. */
export function MarkSetQuestions({ vessel, reading, onChange }) {
  return findAmbiguousStations(vessel, reading).map((station) => (
    <Banner
      key={station.key}
      tone={reading.markSets[station.key] === null ? 'warning' : 'neutral'}
      message={`The ${station.label.toLowerCase()} draft and the mean draft lie on different sides of ${formatExactNumber(vessel.marks2FromDraft, 2)} m, where the marks change.`}
    >
      <MarkSetChoice
        vessel={vessel}
        markSets={reading.markSets}
        station={station}
        onChange={onChange}
      />
    </Banner>
  ));
}
