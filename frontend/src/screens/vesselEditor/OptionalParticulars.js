import { RANGES, describeRange } from '@quartermean/core';
import { Disclosure, FieldRow, NumberField, SwitchRow } from '../../components/index.js';

export function OptionalParticulars({ form, updateForm }) {
  const bindField = (field) => ({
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
        label="Breadth"
        hint="Gives the list in degrees"
        range={RANGES.breadth}
        {...bindField('breadth')}
      />
      <FieldRow>
        <NumberField
          label="Lightship"
          hint="Gives the constant"
          range={RANGES.tonnes}
          {...bindField('lightship')}
        />
        <NumberField
          label="Declared constant"
          range={RANGES.tonnes}
          {...bindField('declaredConstant')}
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
          label="Keel plate thickness"
          hint={describeRange(RANGES.keelThickness)}
          range={RANGES.keelThickness}
          {...bindField('keelThicknessMm')}
        />
      )}
    </Disclosure>
  );
}
