import { formatExactNumber } from '@quartermean/core';
import { useState } from 'react';
import { Button, SegmentedControl, Typography } from '../../components/index.js';

const UNIT_OPTIONS = ['m', 'cm', 'mm'].map((unit) => ({ value: unit, label: unit }));
const SIGN_OPTIONS = [
  { value: 1, label: 'Plus (+)' },
  { value: -1, label: 'Minus (−)' },
];

/** Has the user confirm the sounding unit and the trim sign, starting from the reader's suggestions. */
export function TankTableUnits({ table, onDone }) {
  const [soundingUnit, setSoundingUnit] = useState(table.soundingUnit);
  const [sternSign, setSternSign] = useState(table.sternSign);
  const hasTrims = table.trims.some((trim) => trim !== 0);

  return (
    <>
      <Typography variant="label">{`The soundings go up to ${formatExactNumber(Math.max(...table.soundings))}. Their unit is`}</Typography>
      <SegmentedControl
        label="Sounding unit"
        options={UNIT_OPTIONS}
        value={soundingUnit}
        onChange={setSoundingUnit}
      />
      {hasTrims && (
        <>
          <Typography variant="label">In the columns shown, trim by the stern is</Typography>
          <SegmentedControl
            label="Sign of trim by the stern"
            options={SIGN_OPTIONS}
            value={sternSign}
            onChange={setSternSign}
          />
        </>
      )}
      <Button
        label="Save tank table"
        variant="primary"
        disabled={!soundingUnit || (hasTrims && !sternSign)}
        onPress={() => onDone({ soundingUnit, sternSign })}
      />
    </>
  );
}
