import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { Row } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import { SIZES } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { getBirthdayDate, listBirthdaysInMonth, MONTHS } from '../../birthdays';

interface BirthdayPickerProps {
  value: string | null;
  onSelect: (birthday: string) => void;
}

function BirthdayPicker({ value, onSelect }: BirthdayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [selectedMonth, setSelectedMonth] = useState(value?.slice(0, 2) ?? '01');
  return (
    <>
      <SheetHeader title={t('network.birthday.title')} subtitle={t('network.birthday.subtitle')} />
      <Row role="radiogroup" wrap style={styles.months}>
        {MONTHS.map((month) => (
          <View key={month} style={styles.monthCell}>
            <Chip
              label={capitalizeFirstLetter(formatDate(getBirthdayDate(`${month}-01`), 'month'))}
              isSelected={month === selectedMonth}
              onPress={() => setSelectedMonth(month)}
            />
          </View>
        ))}
      </Row>
      <Divider />
      <Row wrap>
        {listBirthdaysInMonth(selectedMonth).map((birthday, index) => (
          <Touchable
            key={birthday}
            label={formatDate(getBirthdayDate(birthday), 'dayAndMonth')}
            aria-selected={birthday === value}
            onPress={() => onSelect(birthday)}
            style={styles.dayCell}
          >
            <View style={[styles.day, birthday === value && styles.selectedDay]}>
              <Text color={birthday === value ? 'onPrimary' : 'text'}>{index + 1}</Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

/** Resolves to `MM-DD`, or to undefined when dismissed. */
export function pickBirthday(value: string | null): Promise<string | undefined> {
  return openSheet<string>((closeSheet) => <BirthdayPicker value={value} onSelect={closeSheet} />);
}

const useStyles = createThemedStyles(({ colors }) => ({
  months: { margin: -4 },
  monthCell: { width: '25%', padding: 4 },
  // Just under one seventh, so that rounding cannot wrap the seventh cell.
  dayCell: { width: '14.2%', height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { backgroundColor: colors.primary },
}));
