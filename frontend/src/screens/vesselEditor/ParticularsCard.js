import { IMO_LENGTH, RANGES, describeRange } from '@quartermean/core';
import { Card, FieldRow, NumberField, TextField } from '../../components/index.js';
import { useFieldFocus } from '../../hooks/useFieldFocus.js';
import { getFormImo } from '../../lib/vesselForm.js';

export function ParticularsCard({ form, errors, updateForm }) {
  const { getFieldProps } = useFieldFocus();
  return (
    <Card title="Particulars">
      <TextField
        label="Name"
        autoCapitalize="words"
        value={form.name}
        onChangeText={(name) => updateForm({ name })}
        {...getFieldProps('name', 'imo')}
      />
      <TextField
        label="IMO number"
        inputMode="numeric"
        hint="Without one, the vessel stays on this device"
        error={getFormImo(form)?.length >= IMO_LENGTH && errors.imo}
        value={form.imo}
        onChangeText={(imo) => updateForm({ imo })}
        {...getFieldProps('imo', 'lbp')}
      />
      <FieldRow>
        <NumberField
          label="LBP"
          hint="Between perpendiculars"
          range={RANGES.lbp}
          value={form.lbp}
          onChange={(lbp) => updateForm({ lbp })}
          {...getFieldProps('lbp', 'tableDensity')}
        />
        <NumberField
          label="Table density"
          hint={describeRange(RANGES.density)}
          range={RANGES.density}
          value={form.tableDensity}
          onChange={(tableDensity) => updateForm({ tableDensity })}
          {...getFieldProps('tableDensity')}
        />
      </FieldRow>
    </Card>
  );
}
