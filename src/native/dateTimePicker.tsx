import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../adapters/views';
import type { Language } from '../domain/language';

const IOS_LOCALES: Record<Language, string> = { en: 'en_CA', fr: 'fr_CA', es: 'es_419', ar: 'ar' };

/**
 * The library's Android component reopens the dialog whenever a callback or `value` changes, so this one
 * uses the imperative API. The dialog follows the device's locale and the theme's `colorAccent`.
 */
function DialogPicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const getInitialOptions = useEffectEvent(() => ({
    value,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));
  const reportResult = useEffectEvent((date: Date | null) => (date ? onChange(date) : onDismiss()));

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}

function InlinePicker({
  mode,
  value,
  label,
  language,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={`${IOS_LOCALES[language]}@calendar=gregorian;numbers=latn`}
      accentColor={accentColor}
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
