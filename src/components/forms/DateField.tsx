import type { ReactNode } from 'react';
import { useFormatters } from '@/i18n/formatters';
import type { CalendarDate } from '@domain/dates';
import { pickDate, type DatePickerOptions } from '../sheets/pickDate';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

export interface DateFieldProps extends FieldProps, Pick<DatePickerOptions, 'minDate' | 'maxDate'> {
  value: CalendarDate | null;
  placeholder?: string;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

export function DateField({ value, minDate, maxDate, onChange, ...props }: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();

  async function changeDate(): Promise<void> {
    const date = await pickDate({ title: props.label, value, minDate, maxDate });
    if (date) onChange(date);
  }

  return (
    <SelectField
      icon="calendar-outline"
      valueLabel={value && formatDate(value, 'shortWithYear')}
      onPress={changeDate}
      {...props}
    />
  );
}
