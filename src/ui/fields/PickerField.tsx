import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import {
  isLocalDate,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../domain/localDate';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useTranslator } from '../../i18n/translator';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { useRevealView } from '../RevealingScrollView';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { joinLabels, Touchable } from '../Touchable';
import { Field, useFieldBoxStyle } from './Field';

interface CommonProps {
  /** `focus` scrolls the field into sight. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  hint?: string;
  error?: string;
}

interface PickerFieldProps extends CommonProps {
  mode: 'date' | 'time';
  valueText: string | null;
  placeholder: string;
  pickerValue: Date;
  onPick: (value: Date) => void;
  clearAction?: { label: string; onPress: () => void };
}

function PickerField({
  ref,
  label,
  hint,
  error,
  mode,
  valueText,
  placeholder,
  pickerValue,
  onPick,
  clearAction,
}: PickerFieldProps): ReactElement {
  const { dateTimePicker } = useAdapters();
  const { colors } = useTheme();
  const { t, language } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();
  useImperativeHandle(ref, () => ({ focus: () => revealView?.(viewRef.current) }));
  const isInline = dateTimePicker.presentation === 'inline';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Field label={label} hint={hint} error={error} isActive={isOpen}>
        <View style={useFieldBoxStyle(isOpen, error !== undefined)}>
          <Touchable
            label={joinLabels(label, valueText ?? placeholder)}
            accessibilityHint={error}
            aria-expanded={isOpen}
            onPress={togglePicker}
            style={styles.value}
          >
            <Text color={valueText === null ? 'textMuted' : 'text'}>{valueText ?? placeholder}</Text>
            {!clearAction && <Icon name={mode === 'date' ? 'calendar' : 'clock'} />}
          </Touchable>
          {clearAction && <IconButton icon="x" {...clearAction} />}
        </View>
        {isOpen && (
          <dateTimePicker.Picker
            mode={mode}
            value={pickerValue}
            label={label}
            language={language}
            confirmLabel={t('common.ok')}
            cancelLabel={t('common.cancel')}
            accentColor={colors.primary}
            onChange={isInline ? onPick : confirmValue}
            onDismiss={() => setIsOpen(false)}
          />
        )}
        {/* An inline picker reports no change when the user accepts the value that it opened on. */}
        {isOpen && isInline && (
          <Button variant="tonal" label={t('common.ok')} onPress={() => confirmValue(pickerValue)} />
        )}
      </Field>
    </View>
  );
}

interface DateFieldProps extends CommonProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
}

export function DateField({ value, onChange, ...props }: DateFieldProps): ReactElement {
  const { t, formatLongDate } = useTranslator();
  const today = useToday();

  function handlePick(instant: Date): void {
    const date = toLocalDate(instant);
    // An inline picker can pass through years that the store does not accept.
    if (isLocalDate(date)) onChange(date);
  }

  return (
    <PickerField
      {...props}
      mode="date"
      valueText={value === null ? null : capitalizeText(formatLongDate(value, null))}
      placeholder={t('common.chooseDate')}
      pickerValue={toInstant(value ?? today)}
      onPick={handlePick}
    />
  );
}

interface TimeFieldProps extends CommonProps {
  value: LocalTime | null;
  onChange: (value: LocalTime | null) => void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps): ReactElement {
  const { t, formatTime } = useTranslator();
  const today = useToday();
  return (
    <PickerField
      {...props}
      mode="time"
      valueText={value === null ? null : formatTime(value)}
      placeholder={t('common.noTime')}
      pickerValue={toInstant(today, value ?? '12:00')}
      onPick={(instant) => onChange(toLocalTime(instant))}
      clearAction={
        value === null ? undefined : { label: t('common.removeTime'), onPress: () => onChange(null) }
      }
    />
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
