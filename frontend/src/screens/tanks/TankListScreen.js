import { LIMITS, TANK_KINDS, suggestNextTankName } from '@quartermean/core';
import { useCallback, useState } from 'react';
import {
  Button,
  EmptyState,
  Footer,
  Screen,
  ScrollArea,
  SegmentedControl,
} from '../../components/index.js';
import { useServices, useStores } from '../../contexts/AppContext.js';
import { useSectionExit } from '../../hooks/useSectionExit.js';
import { replaceTank } from '../../lib/vesselForm.js';
import { TankCard } from './TankCard.js';

/** Unique within one vessel, and short because every reading stores it. */
const TANK_ID_LENGTH = 8;

const KIND_OPTIONS = Object.entries(TANK_KINDS).map(([value, { label }]) => ({ value, label }));

export function TankListScreen({ navigation, route, form, updateForm }) {
  const { createId } = useServices();
  const { dialogs } = useStores();
  const exitButton = useSectionExit(form, 'Done');
  const [kind, setKind] = useState(route.params.kind ?? 'ballast');
  const tanks = form.tanks.filter((tank) => tank.kind === kind);

  function addTank() {
    const name =
      tanks.length > 0 ? suggestNextTankName(tanks.at(-1).name) : TANK_KINDS[kind].firstName;
    const id = createId().slice(0, TANK_ID_LENGTH);
    updateForm({ tanks: [...form.tanks, { id, name, kind, capacity: null, calibration: null }] });
  }

  const changeTank = useCallback(
    (tank) => updateForm((current) => replaceTank(current, tank)),
    [updateForm],
  );

  const deleteTank = useCallback(
    async ({ id, name }) => {
      const isConfirmed = await dialogs.askConfirmation({
        title: `Delete ${name || 'this tank'}?`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed)
        updateForm((current) => ({ tanks: current.tanks.filter((tank) => tank.id !== id) }));
    },
    [dialogs, updateForm],
  );

  const openTable = useCallback(
    ({ id }) => navigation.navigate('TankTable', { vesselId: form.id, tankId: id }),
    [navigation, form.id],
  );

  const addButton = {
    label: 'Add tank',
    icon: 'add',
    disabled: form.tanks.length >= LIMITS.tanks,
    onPress: addTank,
  };

  return (
    <Screen title="Tanks" subtitle={form.name}>
      <ScrollArea>
        <SegmentedControl
          isTabList
          label="Kind of tank"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        {tanks.map((tank) => (
          <TankCard
            key={tank.id}
            tank={tank}
            onChange={changeTank}
            onDelete={deleteTank}
            onOpenTable={openTable}
          />
        ))}
        {tanks.length > 0 ? (
          <Button {...addButton} />
        ) : (
          <EmptyState
            icon="water-outline"
            title="No tanks yet"
            message="With a tank list, a survey adds up the weights for you."
            action={addButton}
          />
        )}
      </ScrollArea>
      <Footer>
        <Button variant="primary" {...exitButton} />
      </Footer>
    </Screen>
  );
}
