import { RANGES, describeRange } from '@quartermean/core';
import { Disclosure, FieldRow, NumberField, SwitchRow } from '../../components/index.js';

export function OptionalParticulars({ form, updateForm, onInvalidChange }) {
  const bindField = (field, label) => ({
    label,
    onInvalidChange: (isInvalid) => onInvalidChange(label, isInvalid),
    value: form[field],
    onChange: (value) => updateForm({ [field]: value }),
  });
  return (
    <Disclosure
      title="More particulars"
      summary="Optional: breadth, lightship, constant, keel plate"
      isInitiallyOpen={form.isMouldedDraft}
    >
      <NumberField
        hint="Gives the list in degrees"
        range={RANGES.breadth}
        {...bindField('breadth', 'Breadth')}
      />
      <FieldRow>
        <NumberField
          hint="Gives the constant"
          range={RANGES.tonnes}
          {...bindField('lightship', 'Lightship')}
        />
        <NumberField
          range={RANGES.tonnes}
          {...bindField('declaredConstant', 'Declared constant')}
        />
      </FieldRow>
      <SwitchRow
        title="The table is by moulded draft"
        detail="The keel plate is then taken off the drafts"
        value={form.isMouldedDraft}
        onChange={(isMouldedDraft) => updateForm({ isMouldedDraft, keelThicknessMm: null })}
      />
      {form.isMouldedDraft && (
        <NumberField
          hint={describeRange(RANGES.keelThickness)}
          range={RANGES.keelThickness}
          {...bindField('keelThicknessMm', 'Keel plate thickness')}
        />
      )}
    </Disclosure>
  );
}
