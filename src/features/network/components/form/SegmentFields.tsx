import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/Card';
import { FormChipField } from '@/components/forms/FormFields';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getCadenceDays } from '@domain/cadence';
import { SEGMENTS } from '@domain/records';
import type { ContactFormControl } from '../../contactForm';
import { pickCadence } from '../pickCadence';

export function SegmentFields({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation();
  const segment = useWatch({ control, name: 'segment' });
  const { value: cadenceDays, onChange } = useController({ control, name: 'cadenceDays' }).field;
  const intervalText = t('network.cadence.interval', { count: getCadenceDays({ segment, cadenceDays }) });

  async function changeCadence(): Promise<void> {
    const newCadenceDays = await pickCadence({ segment, cadenceDays });
    if (newCadenceDays !== undefined) onChange(newCadenceDays);
  }

  return (
    <Card>
      <FormChipField
        control={control}
        name="segment"
        label={t('network.form.segment')}
        options={SEGMENTS.map((value) => ({ value, label: t(`terms.segmentGroup.${value}`) }))}
      />
      <Divider />
      <Touchable
        label={`${t('network.cadence.changeLabel')}, ${intervalText}`}
        hitSlop={8}
        onPress={changeCadence}
      >
        <Row gap={12}>
          <Column flex={1} gap={1}>
            <Text variant="bodyStrong">{intervalText}</Text>
            <Text variant="caption" color="secondary">
              {cadenceDays === null
                ? t(`network.cadence.segmentDefault.${segment}`)
                : t('network.cadence.custom')}
            </Text>
          </Column>
          <Text variant="label" color="primary">
            {t('network.cadence.change')}
          </Text>
        </Row>
      </Touchable>
    </Card>
  );
}
