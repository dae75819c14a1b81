import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useState } from 'react';
import type { TextError, TextRule } from '../../domain/textRules';
import { useTranslator } from '../../i18n/translator';
import { TextField, type TextFieldProps } from './TextField';

export const TYPING_PAUSE_MS = 800;

function describeTextError(error: TextError, t: TFunction): string {
  if (error.code !== 'tooLong') return t(`fieldErrors.${error.code}`);
  return t('fieldErrors.tooLong', { maxLength: error.maxLength, length: error.length });
}

interface ValidatedTextFieldProps extends TextFieldProps {
  rule: TextRule;
  /** Shows the error at once, and also for a required field that is still empty. */
  isErrorImmediate?: boolean;
}

/** Shows the error of `rule` after a pause in typing, so that it does not flash inside a phone number. */
export function ValidatedTextField({
  rule,
  isErrorImmediate = false,
  error,
  onBlur,
  ...props
}: ValidatedTextFieldProps): ReactElement {
  const { t } = useTranslator();
  const { value } = props;
  const [isErrorRevealed, setIsErrorRevealed] = useState(false);
  const textError = rule(value);
  const hasTypedError = textError !== null && textError.code !== 'required';
  if (isErrorRevealed && !hasTypedError) setIsErrorRevealed(false);

  useEffect(() => {
    if (!hasTypedError) return undefined;
    const timeout = setTimeout(() => setIsErrorRevealed(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [hasTypedError, value]);

  function handleBlur(): void {
    setIsErrorRevealed(hasTypedError);
    onBlur?.();
  }

  const isErrorShown = textError !== null && (isErrorRevealed || isErrorImmediate);
  return (
    <TextField
      {...props}
      onBlur={handleBlur}
      hint={
        isErrorShown && textError.code === 'forbiddenNumber' ? t('notes.forbiddenNumberHint') : props.hint
      }
      error={isErrorShown ? describeTextError(textError, t) : error}
    />
  );
}
