import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/theme/tokens';
import { Text } from '../Text';
import { Field, InputFrame, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

/** Keyboard and autofill settings. Autofill is off because the fields describe other people, not the phone's owner. */
const INPUT_PRESETS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  amount: { keyboardType: 'decimal-pad' },
  count: { keyboardType: 'number-pad' },
  notes: { autoCapitalize: 'sentences', multiline: true, returnKeyType: 'default' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  kind?: keyof typeof INPUT_PRESETS;
  /** A unit after the value. An `amount` field shows the euro sign. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  flex,
  kind = 'text',
  suffix = kind === 'amount' ? '€' : undefined,
  isLabelHidden,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} flex={flex}>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          returnKeyType="done"
          // iOS adds this button above a number pad, and labels it in English by default.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === 'next' ? 'common.keyboardNext' : 'common.keyboardDone',
          )}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, kind === 'notes' && styles.multilineInput, style]}
        />
        {suffix !== undefined && <Text color="secondary">{suffix}</Text>}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: SIZES.touchTarget },
  multilineInput: {
    minHeight: 96,
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: 21,
    textAlignVertical: 'top',
  },
});
