import { useState } from 'react';
import { TOUCH_SIZE, colors, fonts, radii, spacing } from '../theme.js';
import { FieldFrame } from './FieldFrame.js';

export function DateTimeField({ label, mode, value, onChange }) {
  // The input reports '' while a segment is being retyped. `value` is kept until it is complete.
  const [isIncomplete, setIncomplete] = useState(false);

  function handleChange({ target }) {
    setIncomplete(target.value === '');
    if (target.value !== '') onChange(target.value);
  }

  return (
    <FieldFrame label={label}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={isIncomplete ? '' : (value ?? '')}
        onChange={handleChange}
        onBlur={() => setIncomplete(false)}
        style={inputStyle}
      />
    </FieldFrame>
  );
}

const inputStyle = {
  flex: 1,
  width: 0,
  height: TOUCH_SIZE,
  padding: `0 ${spacing.md}px`,
  border: 0,
  borderRadius: radii.control,
  background: 'none',
  font: `16px ${fonts.regular}`,
  color: colors.primary,
};
