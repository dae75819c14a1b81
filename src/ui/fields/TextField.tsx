import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from '../Icon';
import { Field, useFieldBoxStyle } from './Field';
import { Input } from './Input';

export interface TextFieldProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'submitBehavior'
  | 'enterKeyHint'
> {
  ref?: Ref<TextInput>;
  label: string;
  /** The accessible name, when `label` alone does not tell this field from another. */
  fullLabel?: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  isEncrypted?: boolean;
}

export function TextField({
  label,
  fullLabel = label,
  hint,
  error,
  isEncrypted,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isActive={isFocused}>
      <View style={useFieldBoxStyle(isFocused, error !== undefined)}>
        <Input
          aria-label={fullLabel}
          accessibilityHint={error ?? hint}
          style={inputProps.multiline && styles.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {isEncrypted && <Icon name="lock" size={18} />}
      </View>
    </Field>
  );
}

// A longer text scrolls inside the field, so the caret always fits above the keyboard.
const styles = StyleSheet.create({
  multiline: { maxHeight: 150, paddingVertical: 14, textAlignVertical: 'top' },
});
