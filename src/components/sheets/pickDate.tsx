import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import { getLocalDate, getLocalNoon } from '@/utils/localDates';
import { addDays, getMonthStart, getWeekStart, type CalendarDate } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SheetHeader } from './SheetHeader';
import { openSheet } from './sheetStore';

export interface DatePickerOptions {
  title: string;
  value?: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

/** Always returns six weeks from a Monday, so that the sheet keeps its height between months. */
function listGridDates(visibleDate: CalendarDate): CalendarDate[] {
  const firstDate = getWeekStart(getMonthStart(visibleDate));
  return Array.from({ length: 6 * 7 }, (_, index) => addDays(firstDate, index));
}

function clampDate(date: CalendarDate, minDate: CalendarDate, maxDate: CalendarDate): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

interface MonthHeaderProps {
  visibleDate: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange: (visibleDate: CalendarDate) => void;
}

function MonthHeader({ visibleDate, minDate, maxDate, onChange }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const visibleMonth = visibleDate.slice(0, 7);
  const weekDates = listGridDates(visibleDate).slice(0, 7);
  const moveByMonths = (monthCount: number): void =>
    onChange(getLocalDate(addMonths(getLocalNoon(visibleDate), monthCount)));
  return (
    <Column gap={12}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={visibleMonth <= minDate.slice(0, 7)}
          onPress={() => moveByMonths(-1)}
        />
        <Text variant="heading" align="center" flex={1}>
          {capitalizeFirstLetter(formatDate(visibleDate, 'monthYear'))}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={visibleMonth >= maxDate.slice(0, 7)}
          onPress={() => moveByMonths(1)}
        />
      </Row>
      <Row aria-hidden>
        {weekDates.map((date) => (
          <Text key={date} variant="caption" color="secondary" align="center" flex={1}>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (date: CalendarDate) => void;
}

function DayCell({ date, isSelected, disabled, onSelect }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  return (
    <Touchable
      label={formatDate(date, 'full')}
      aria-selected={isSelected}
      disabled={disabled}
      hitSlop={2}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selectedDay,
        disabled && styles.disabledDay,
      ]}
    >
      <Text variant={isSelected || isToday ? 'bodyStrong' : 'body'} color={isSelected ? 'onPrimary' : 'text'}>
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

function DatePicker({
  title,
  value,
  minDate = LIMITS.minDate,
  maxDate = LIMITS.maxDate,
  onSelect,
}: DatePickerOptions & Pick<DayCellProps, 'onSelect'>): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(clampDate(value ?? today, minDate, maxDate));
  return (
    <>
      <SheetHeader title={title} />
      <Column gap={4}>
        <MonthHeader
          visibleDate={visibleDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={setVisibleDate}
        />
        <Row wrap style={styles.grid}>
          {listGridDates(visibleDate).map((date) => (
            <Column key={date} align="center" justify="center" style={styles.gridCell}>
              {date.slice(0, 7) === visibleDate.slice(0, 7) && (
                <DayCell
                  date={date}
                  isSelected={date === value}
                  disabled={date < minDate || date > maxDate}
                  onSelect={onSelect}
                />
              )}
            </Column>
          ))}
        </Row>
      </Column>
    </>
  );
}

/** Resolves to undefined when the user dismisses the calendar. */
export function pickDate(options: DatePickerOptions): Promise<CalendarDate | undefined> {
  return openSheet<CalendarDate>((closeSheet) => <DatePicker {...options} onSelect={closeSheet} />);
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { justifyContent: 'center' },
  gridCell: { width: '14.2%', height: 44 },
  day: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
}));
