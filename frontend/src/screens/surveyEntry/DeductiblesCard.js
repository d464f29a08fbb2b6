import {
  LIMITS,
  STANDARD_DEDUCTIBLE_NAMES,
  TANK_KINDS,
  getReadingContext,
} from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { ButtonRow, Card, Disclosure, SwitchRow } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { removeItem, replaceItem } from '../../lib/arrays.js';
import { findDeductibleFieldAfter, setTankMode } from '../../lib/deductibleEdits.js';
import { DeductibleRow } from './DeductibleRow.js';

export function DeductiblesCard({ survey, phase, getFieldProps, onChange }) {
  const navigation = useNavigation();
  const { dialogs } = useStores();
  const { reading, working } = getReadingContext(survey, phase);
  const { deductibles } = reading;
  const setDeductibles = (nextDeductibles) => onChange({ deductibles: nextDeductibles });

  async function copyFromInitial() {
    const hasEntries = deductibles.some(({ tonnes, tankKind }) => tonnes || tankKind);
    const question = {
      title: 'Copy from the initial survey?',
      message: 'This replaces the deductibles and tanks of the final survey.',
      confirmLabel: 'Copy',
    };
    if (hasEntries && !(await dialogs.askConfirmation(question))) return;
    onChange({ deductibles: survey.initial.deductibles, tankEntries: survey.initial.tankEntries });
  }

  return (
    <>
      <Card title="Deductibles, in tonnes">
        {deductibles.map((deductible, index) => (
          <DeductibleRow
            key={index}
            deductible={deductible}
            resolved={working.deductibles[index]}
            isStandard={deductible.name === STANDARD_DEDUCTIBLE_NAMES[index]}
            fieldProps={getFieldProps(
              `deductible-${index}`,
              findDeductibleFieldAfter(deductibles, index),
            )}
            onChange={(changed) => setDeductibles(replaceItem(deductibles, index, changed))}
            onRemove={() => setDeductibles(removeItem(deductibles, index))}
            onOpenTanks={(kind) =>
              navigation.navigate('TankSoundings', { surveyId: survey.id, phase, kind })
            }
          />
        ))}
        <ButtonRow
          buttons={[
            {
              label: 'Add other',
              icon: 'add',
              disabled: deductibles.length >= LIMITS.deductibles - Object.keys(TANK_KINDS).length,
              onPress: () => setDeductibles([...deductibles, { name: '', tonnes: null }]),
            },
            phase === 'final' && {
              label: 'Copy from initial',
              icon: 'copy-outline',
              onPress: copyFromInitial,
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
            onChange={(isEnabled) => setDeductibles(setTankMode(deductibles, kind, isEnabled))}
          />
        ))}
      </Disclosure>
    </>
  );
}
