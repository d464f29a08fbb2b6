import { readTankTable } from '@quartermean/core';
import { useState } from 'react';
import { RecordFallback, Screen, TableTextSource } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { replaceTank } from '../../lib/vesselForm.js';
import { TankTableReview } from './TankTableReview.js';

const STORED_UNITS = { soundingUnit: 'm', sternSign: 1, notices: [] };

export function TankTableScreen({ route, form, updateForm }) {
  const { dialogs } = useStores();
  const tank = form.tanks.find(({ id }) => id === route.params.tankId);
  const [review, setReview] = useState(
    () => tank?.calibration && { table: { ...tank.calibration, ...STORED_UNITS }, isNew: false },
  );
  if (!tank) return <RecordFallback title="Tank" status="absent" />;

  const saveCalibration = (calibration) => updateForm(replaceTank(form, { ...tank, calibration }));

  async function deleteCalibration() {
    if (
      !(await dialogs.askConfirmation({
        title: 'Delete this calibration table?',
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    saveCalibration(null);
    setReview(null);
  }

  return (
    <Screen
      title="Calibration table"
      subtitle={tank.name}
      action={
        tank.calibration && {
          icon: 'trash-outline',
          label: 'Delete table',
          onPress: deleteCalibration,
        }
      }
    >
      {review ? (
        <TankTableReview
          {...review}
          buttons={[!review.isNew && { label: 'Import another', onPress: () => setReview(null) }]}
          onSave={saveCalibration}
        />
      ) : (
        <TableTextSource
          description="Copy this tank’s table from a spreadsheet, or open it as a file: one row for each sounding, and one column of cubic metres for each trim."
          onText={(text) => setReview({ table: readTankTable(text), isNew: true })}
        />
      )}
    </Screen>
  );
}
