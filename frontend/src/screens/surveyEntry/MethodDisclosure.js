import { STATIONS } from '@quartermean/core';
import { Disclosure, SwitchRow } from '../../components/index.js';
import { MarkSetChoice } from './MarkSetChoice.js';

export function MethodDisclosure({
  vessel,
  options,
  markSets,
  allowReducedMtcSpan,
  onChangeSurvey,
  onChange,
}) {
  const bindOption = (name) => ({
    value: options[name],
    onChange: (value) => onChangeSurvey({ options: { ...options, [name]: value } }),
  });
  const activeChoices = [
    options.roundToMillimetre && 'Rounded to the millimetre',
    options.applyListCorrection && 'List correction',
    allowReducedMtcSpan && 'Shorter MTC span',
    Object.values(markSets).some(Boolean) && 'Marks chosen by station',
  ].filter(Boolean);

  return (
    <Disclosure
      title="Calculation options"
      summary={activeChoices.join(' · ') || 'Optional: rounding, list correction, marks'}
    >
      <SwitchRow
        title="Round to the millimetre"
        detail="Matches a sheet worked on paper. Applies to both surveys"
        {...bindOption('roundToMillimetre')}
      />
      <SwitchRow
        title="Add the list correction"
        detail="Applies to both surveys"
        {...bindOption('applyListCorrection')}
      />
      <SwitchRow
        title="Allow a shorter MTC span"
        detail="Only where the table ends within 0.5 m of the quarter mean"
        value={allowReducedMtcSpan}
        onChange={(isAllowed) => onChange({ allowReducedMtcSpan: isAllowed })}
      />
      {vessel.marks2 &&
        STATIONS.map((station) => (
          <MarkSetChoice
            key={station.key}
            vessel={vessel}
            markSets={markSets}
            station={station}
            onChange={onChange}
          />
        ))}
    </Disclosure>
  );
}
