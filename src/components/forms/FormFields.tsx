import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipOption } from '../Chips';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a field to react-hook-form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormTextFieldProps extends TextFieldProps {
  /** Rewrites the text when the field loses focus, to show how it was understood. */
  formatOnBlur?: (text: string) => string;
  /** Turns the return key into Next. Pass `() => setFocus('nextField')`. */
  onNext?: () => void;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatOnBlur,
  onNext,
  ...props
}: FormBinding<Values, Output> & FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleBlur(): void {
    if (formatOnBlur) onChange(formatOnBlur(value));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
    />
  );
}

interface OptionalValueProps {
  /** Lets the user set the value back to null. */
  isOptional?: boolean;
}

type FormChipFieldProps = FieldProps &
  OptionalValueProps & { options: readonly ChipOption<string | number>[] };

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isOptional,
  ...props
}: FormBinding<Values, Output> & FormChipFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <ChipGroup
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
      />
    </Field>
  );
}

type FormDateFieldProps = Omit<DateFieldProps, 'value' | 'onChange' | 'onClear'> & OptionalValueProps;

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...props
}: FormBinding<Values, Output> & FormDateFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
