import { LIMITS } from '@quartermean/core';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { EditLockContext } from '../contexts/EditLockContext.js';
import { RevealFieldContext } from '../contexts/RevealFieldContext.js';
import { TOUCH_SIZE, colors, fonts, spacing } from '../theme.js';
import { FieldFrame } from './FieldFrame.js';

/**
 * With `onNext`, the return key reads "Next" and keeps the keyboard open; otherwise it reads
 * "Done". iOS shows the same key above its number pads, which have none of their own.
 *
 * A field that edits one value after another passes a new `subjectKey` for each. It then takes focus
 * and selects its text without remounting, which would close the keyboard.
 */
export function TextField({
  ref,
  shouldSelectOnFocus = false,
  subjectKey,
  label,
  visibleLabel = label,
  hint,
  error,
  leading,
  trailing,
  footer,
  style,
  inputStyle,
  onNext,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setFocused] = useState(false);
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const requestUnlock = useContext(EditLockContext);
  const revealField = useContext(RevealFieldContext);

  useImperativeHandle(ref, () => inputRef.current);

  // React Native's selectTextOnFocus is unsafe for numbers: iOS ignores it on autoFocus, and Android
  // selects again on the next layout, which can be in mid-number.
  function selectText() {
    if (Platform.OS === 'web') inputRef.current?.select();
    else inputRef.current?.setSelection(0, inputProps.value.length);
  }

  const handleSubjectChange = useEffectEvent(() => {
    inputRef.current.focus();
    selectText();
  });
  useEffect(() => {
    if (subjectKey !== undefined) handleSubjectChange();
  }, [subjectKey]);

  function handleFocus() {
    // Asks before the first keystroke, so that part of a number is never applied.
    requestUnlock?.().then(
      (isUnlocked) => isUnlocked && requestAnimationFrame(() => inputRef.current?.focus()),
    );
    if (shouldSelectOnFocus) selectText();
    setFocused(true);
    revealField?.(frameRef.current);
  }

  function handleBlur() {
    setFocused(false);
    revealField?.(null);
    onBlur?.();
  }

  const returnKeyProps = !inputProps.multiline && {
    returnKeyType: onNext ? 'next' : 'done',
    submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
    // react-native-web reads this in place of submitBehavior.
    blurOnSubmit: !onNext,
    onSubmitEditing: onNext,
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={visibleLabel}
      hint={hint}
      error={error}
      isFocused={isFocused}
      footer={footer}
      style={style}
    >
      {leading}
      <TextInput
        ref={inputRef}

        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxLength={LIMITS.nameLength}
        placeholderTextColor={colors.muted}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...returnKeyProps}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    width: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.primary,
    // FieldFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 140, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
