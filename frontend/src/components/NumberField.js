import { describeRange, formatExactNumber, parseNumberInput } from '@quartermean/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, fonts, spacing } from '../theme.js';
import { Button, ButtonRow } from './Button.js';
import { TextField } from './TextField.js';
import { Typography } from './Typography.js';

const MAX_TEXT_LENGTH = 20;
const LEADING_MINUS = /^\s*[-−]/;
const MINUS_WITHOUT_VALUE = /^-[0.]*$/;
const NUMBER_PREFIX = /^[-−+]?[.,]?$/;

function describeInputError(text, { status }, range) {
  if (status === 'outOfRange') return `Must be ${describeRange(range)}`;
  if (status === 'ambiguous') return 'Which do you mean?';
  return status === 'invalid' && !NUMBER_PREFIX.test(text) ? 'Not a number' : null;
}

function toggleSign(text) {
  return LEADING_MINUS.test(text) ? text.replace(LEADING_MINUS, '') : `-${text.replace('+', '')}`;
}

/**
 * The app's one number input. `onChange` receives null whenever the text is empty, invalid,
 * ambiguous or outside `range`, so an earlier value never stays in a calculation.
 */
export function NumberField({
  value,
  onChange,
  onInvalidChange,
  range,
  minDecimals,
  isUnitHidden = false,
  subjectKey,
  error,
  ...fieldProps
}) {
  const [typed, setTyped] = useState({ subjectKey, text: null });
  const typedText = typed.subjectKey === subjectKey ? typed.text : null;
  const setTypedText = (nextText) => setTyped({ subjectKey, text: nextText });

  // Typed text is shown only while it accounts for `value`, which the parent may change or refuse.
  const typedInput = typedText === null ? null : parseNumberInput(typedText, range);
  const input = typedInput?.value === value ? typedInput : null;
  const valueText =
    value === null ? '' : formatExactNumber(value, minDecimals ?? range.decimals).replace('−', '-');
  const text = input ? typedText : valueText;

  const isInvalid = value === null && text.trim() !== '';
  const reportInvalid = useEffectEvent(() => onInvalidChange?.(isInvalid));
  useEffect(() => {
    reportInvalid();
  }, [isInvalid]);

  function handleChangeText(nextText) {
    // Focusing selects the text, so the first digit would replace a minus set with the ± button.
    const hasPendingMinus = range.min < 0 && MINUS_WITHOUT_VALUE.test(text);
    applyText(hasPendingMinus && /^[\d.,]/.test(nextText) ? `-${nextText}` : nextText);
  }

  function applyText(nextText) {
    setTypedText(nextText);
    const nextValue = parseNumberInput(nextText, range).value;
    if (nextValue !== value) onChange(nextValue);
  }

  const candidateButtons = input?.candidates?.map((candidate) => ({
    label: `${formatExactNumber(candidate)} ${range.unit}`,
    onPress: () => applyText(String(candidate)),
  }));

  return (
    <TextField
      value={text}
      onChangeText={handleChangeText}
      onBlur={() => value !== null && setTypedText(null)}
      error={(input && describeInputError(text, input, range)) ?? error}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      shouldSelectOnFocus
      subjectKey={subjectKey}
      inputStyle={styles.input}
      leading={
        range.min < 0 && (
          <Button
            label="±"
            aria-label={`Change sign of ${fieldProps.label}`}
            style={styles.sign}
            onPress={() => applyText(toggleSign(text))}
          />
        )
      }
      trailing={
        !isUnitHidden && (
          <Typography variant="caption" style={styles.unit}>
            {range.unit}
          </Typography>
        )
      }
      footer={candidateButtons && <ButtonRow buttons={candidateButtons} />}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.mono,
    fontSize: 18,
    textAlign: 'right',
  },
  sign: {
    width: TOUCH_SIZE,
    borderWidth: 0,
    borderRightWidth: 1,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    paddingHorizontal: 0,
  },
  unit: { paddingRight: spacing.sm },
});
