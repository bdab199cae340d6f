import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormChipField, FormDateField, FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/Layout';
import { useToday } from '@/utils/clock';
import { CHANNELS } from '@domain/records';
import type { TouchFormValues } from '../../touchForm';
import { CHANNEL_APPEARANCES } from './channelAppearances';

/** The width that a date field needs at the default font size. */
const MIN_DATE_FIELD_WIDTH = 150;

interface TouchFieldsProps {
  control: Control<TouchFormValues>;
  /** A field shown beside the date. */
  children?: ReactNode;
}

/** The layout is compact, so that the sheet's button stays above the keyboard. */
export function TouchFields({ control, children }: TouchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const dateFieldStyle = { flexGrow: 1, flexBasis: MIN_DATE_FIELD_WIDTH * fontScale };
  const channelOptions = CHANNELS.map((value) => ({
    value,
    label: t(`terms.channel.${value}`),
    icon: CHANNEL_APPEARANCES[value].icon,
  }));
  return (
    <>
      <FormChipField
        control={control}
        name="channel"
        isLabelHidden
        label={t('network.touch.channel')}
        options={channelOptions}
      />
      <FormTextField
        control={control}
        name="note"
        kind="notes"
        isLabelHidden
        style={styles.note}
        label={t('network.touch.note')}
        placeholder={t('network.touch.notePlaceholder')}
      />
      <Row wrap gap={12}>
        <View style={dateFieldStyle}>
          <FormDateField control={control} name="localDate" label={t('network.touch.date')} maxDate={today} />
        </View>
        {Boolean(children) && <View style={dateFieldStyle}>{children}</View>}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 66, maxHeight: 150 } });
