import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/forms/Field';
import { Row } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TimeOfDay } from '@/settings/settingsStore';
import { RADII, SIZES } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatMinute, formatTimeOfDay } from '../timeOfDay';

const MINUTE_STEP = 5;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);
const CELL_PADDING = 3;

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, formatOption, onChange }: NumberGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectOption(option: number): void {
    playSelectionHaptic();
    onChange(option);
  }

  return (
    <Field label={label}>
      <Row role="radiogroup" wrap style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={option === value}
              label={t('reminders.optionLabel', { label, value: formatOption(option) })}
              onPress={() => selectOption(option)}
              style={[styles.option, option === value && styles.selectedOption]}
            >
              <Text variant="bodyStrong" color={option === value ? 'onPrimary' : 'text'}>
                {formatOption(option)}
              </Text>
            </Touchable>
          </View>
        ))}
      </Row>
    </Field>
  );
}

interface TimePickerSheetProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
}

export function TimePickerSheet({ initialTime, onSave }: TimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  return (
    <>
      <SheetHeader title={t('reminders.timeTitle', { time: formatTimeOfDay({ hour, minute }) })} />
      <NumberGrid
        label={t('reminders.hour')}
        options={HOURS}
        value={hour}
        formatOption={String}
        onChange={setHour}
      />
      <NumberGrid
        label={t('reminders.minutes')}
        options={MINUTES}
        value={minute}
        formatOption={formatMinute}
        onChange={setMinute}
      />
      <Button label={t('common.save')} onPress={() => onSave({ hour, minute })} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { marginHorizontal: -CELL_PADDING },
  // Six columns.
  cell: { width: '16.66%', padding: CELL_PADDING },
  option: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
