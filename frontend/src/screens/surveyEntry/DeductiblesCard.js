import { LIMITS, TANK_KINDS } from '@quartermean/core';
import { ButtonRow, Card, Disclosure, SwitchRow } from '../../components/index.js';
import { useDeductibleActions } from '../../hooks/useDeductibleActions.js';
import { findDeductibleFieldAfter } from '../../lib/deductibleEdits.js';
import { DeductibleRow } from './DeductibleRow.js';

/** Leaves room for the row that switching to tanks may add for each kind. */
const MAX_ADDED_COUNT = LIMITS.deductibles - Object.keys(TANK_KINDS).length;

/** `resolvedDeductibles` are the `deductibles` as they stand in the working. */
export function DeductiblesCard({
  surveyId,
  phase,
  deductibles,
  resolvedDeductibles,
  getFieldProps,
}) {
  const actions = useDeductibleActions(surveyId, phase);
  return (
    <>
      <Card title="Deductibles, in tonnes">
        {deductibles.map((deductible, index) => (
          <DeductibleRow
            // Removing a row remounts the others, so that none inherits its typed text.
            key={`${index}-of-${deductibles.length}`}
            deductible={deductible}
            index={index}
            label={resolvedDeductibles[index].name}
            tonnes={resolvedDeductibles[index].tonnes}
            nextField={findDeductibleFieldAfter(deductibles, index)}
            getFieldProps={getFieldProps}
            onChange={actions.changeDeductible}
            onRemove={actions.removeDeductible}
            onOpenTanks={actions.openTanks}
          />
        ))}
        <ButtonRow
          buttons={[
            {
              label: 'Add other',
              icon: 'add',
              disabled: deductibles.length >= MAX_ADDED_COUNT,
              onPress: actions.addDeductible,
            },
            phase === 'final' && {
              label: 'Copy from initial',
              icon: 'copy-outline',
              onPress: actions.copyFromInitial,
            },
          ]}
        />
      </Card>
      <Disclosure
        title="Tank by tank"
        summary="Optional: add up ballast and fresh water from soundings"
      >
        {Object.entries(TANK_KINDS).map(([kind, { label }]) => (
          <SwitchRow
            key={kind}
            title={`${label} tank by tank`}
            value={deductibles.some(({ tankKind }) => tankKind === kind)}
            onChange={(isEnabled) => actions.toggleTanks(kind, isEnabled)}
          />
        ))}
      </Disclosure>
    </>
  );
}
