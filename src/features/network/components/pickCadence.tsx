import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { CheckCircle } from '@/components/CheckCircle';
import { ChipGroup } from '@/components/Chips';
import { createWholeNumberSchema } from '@/components/forms/fieldSchemas';
import { FormTextField } from '@/components/forms/FormFields';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { SEGMENT_ICONS, SEGMENT_TONES } from '@/features/contacts/appearance';
import { DEFAULT_CADENCE_DAYS, getCadenceDays } from '@domain/cadence';
import { LIMITS } from '@domain/limits';
import type { Contact } from '@domain/records';

const PRESET_DAY_COUNTS = [7, 14, 30, 60, 90, 180, 365];

const cadenceSchema = z.object({ dayCount: createWholeNumberSchema(1, LIMITS.cadenceDays) });

type CadenceSettings = Pick<Contact, 'segment' | 'cadenceDays'>;

interface CadencePickerProps {
  settings: CadenceSettings;
  onSelect: (cadenceDays: number | null) => void;
}

function CadencePicker({ settings, onSelect }: CadencePickerProps): ReactNode {
  const { t } = useTranslation();
  const { segment, cadenceDays } = settings;
  const defaultDayCount = DEFAULT_CADENCE_DAYS[segment];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cadenceSchema),
    defaultValues: { dayCount: String(getCadenceDays(settings)) },
  });
  const submitForm = handleSubmit(({ dayCount }) => onSelect(dayCount === defaultDayCount ? null : dayCount));
  const presetOptions = PRESET_DAY_COUNTS.filter((count) => count !== defaultDayCount).map((count) => ({
    value: count,
    label: t('units.days', { count }),
  }));

  return (
    <>
      <SheetHeader title={t('network.cadence.title')} subtitle={t('network.cadence.subtitle')} />
      <ListCard>
        <ListRow
          role="radio"
          aria-checked={cadenceDays === null}
          title={t('network.cadence.interval', { count: defaultDayCount })}
          caption={t(`network.cadence.segmentDefault.${segment}`)}
          leading={<IconTile icon={SEGMENT_ICONS[segment]} tone={SEGMENT_TONES[segment]} size={34} />}
          trailing={<CheckCircle isChecked={cadenceDays === null} size={22} />}
          onPress={() => onSelect(null)}
        />
      </ListCard>
      <ChipGroup options={presetOptions} value={cadenceDays} onChange={onSelect} />
      <FormTextField
        control={control}
        name="dayCount"
        kind="count"
        label={t('network.cadence.dayCount')}
        suffix={t('network.cadence.dayUnit')}
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('network.cadence.save')} onPress={submitForm} />
    </>
  );
}

/** Resolves to a number of days, to null for the segment's default, or to undefined when dismissed. */
export function pickCadence(settings: CadenceSettings): Promise<number | null | undefined> {
  return openSheet<number | null>((closeSheet) => (
    <CadencePicker settings={settings} onSelect={closeSheet} />
  ));
}
