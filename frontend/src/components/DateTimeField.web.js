import { useState } from 'react';
import { TOUCH_SIZE, colors, fonts, radii, spacing } from '../theme.js';
import { FieldFrame } from './FieldFrame.js';

export function DateTimeField({ label, mode, value, onChange }) {
  // While a segment is being retyped, the input is empty or has a year such as 0002.
  const [incompleteText, setIncompleteText] = useState(null);

  function handleChange({ target }) {
    const isComplete = target.value !== '' && target.validity.valid;
    setIncompleteText(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  return (
    <FieldFrame label={label}>
      <input
        type={mode}
        aria-label={label}
        {...(mode === 'date' && { min: '1950-01-01', max: '2999-12-31' })}
        value={incompleteText ?? value ?? ''}
        onChange={handleChange}
        onBlur={() => setIncompleteText(null)}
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
