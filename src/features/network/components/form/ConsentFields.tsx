import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/Card';
import { FormChipField } from '@/components/forms/FormFields';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { CONSENT_STATUSES } from '@domain/records';
import type { ContactFormControl } from '../../contactForm';

export function ConsentFields({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation();
  const consentStatus = useWatch({ control, name: 'consentStatus' });
  const { value: remindersPaused, onChange } = useController({ control, name: 'remindersPaused' }).field;
  return (
    <>
      <SectionHeader title={t('network.form.preferencesSection')} />
      <Card>
        <FormChipField
          control={control}
          name="consentStatus"
          label={t('network.form.consent')}
          hint={consentStatus === 'refused' ? t('network.form.refusedHint') : undefined}
          options={CONSENT_STATUSES.map((value) => ({
            value,
            label: t(`network.form.consentOption.${value}`),
          }))}
        />
        <Divider />
        <Row gap={12}>
          <Column flex={1} gap={1}>
            <Text variant="bodyStrong">{t('network.reminders.pause')}</Text>
            <Text variant="caption" color="secondary">
              {t('network.reminders.pauseCaption')}
            </Text>
          </Column>
          <Switch label={t('network.reminders.pause')} value={remindersPaused} onValueChange={onChange} />
        </Row>
      </Card>
    </>
  );
}
