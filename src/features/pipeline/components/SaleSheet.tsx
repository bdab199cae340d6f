import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { FormContactField } from '@/features/contacts/components/FormContactField';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useFormatters } from '@/i18n/formatters';
import { useCollection, useProfile } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import type { Property } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { buildSaleRequests, createSaleSchema, type Sale } from '../saleForm';
import { PostSalePreview } from './PostSalePreview';

function SaleSheet({ property, onClose }: { property: Property; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const contacts = useCollection('contacts');
  const { avgCommission } = useProfile();
  const submitMutations = useSubmitMutations();
  const isCorrection = property.stage === 'sold';
  const hasSeller = findRecord(contacts, property.sellerId) !== null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSaleSchema(!hasSeller && !isCorrection)),
    defaultValues: {
      soldAt: property.soldAt ?? today,
      commissionAmount: formatNumber(property.commissionAmount ?? avgCommission),
      newSeller: null,
    },
  });
  useSheetDiscardGuard(formState.isDirty);
  const [soldAt, newSeller] = useWatch({ control, name: ['soldAt', 'newSeller'] });
  const seller = newSeller?.newContact ?? findRecord(contacts, newSeller?.id ?? property.sellerId);

  async function saveSale(sale: Sale): Promise<void> {
    const undoMessage = isCorrection
      ? t('pipeline.sale.correctedToast')
      : t('pipeline.sale.toast', { title: property.title });
    const isSaved = await submitMutations(buildSaleRequests(property.id, sale, today), { undoMessage });
    if (isSaved) onClose();
  }

  return (
    <>
      <SheetHeader
        title={t(isCorrection ? 'pipeline.sale.correctionTitle' : 'pipeline.sale.title')}
        subtitle={property.title}
        leading={<IconTile icon="key" tone="emerald" size={52} />}
      />
      <Row gap={12} align="flex-start">
        <FormDateField control={control} name="soldAt" flex={1} label={t('pipeline.sale.date')} />
        <FormTextField
          control={control}
          name="commissionAmount"
          kind="amount"
          flex={1}
          label={t('pipeline.sale.commission')}
          formatOnBlur={formatAmountInput}
        />
      </Row>
      {soldAt > today && <Banner icon="time-outline" tone="sky" message={t('pipeline.sale.futureHint')} />}
      {!hasSeller && (
        <FormContactField
          control={control}
          name="newSeller"
          label={t('pipeline.seller')}
          isOptional={isCorrection}
          canCreate
        />
      )}
      {(seller !== null || !isCorrection) && <PostSalePreview soldAt={soldAt} seller={seller} />}
      <Button
        label={t(isCorrection ? 'pipeline.sale.saveCorrection' : 'pipeline.sale.confirm')}
        onPress={handleSubmit(saveSale)}
      />
    </>
  );
}

/** Records the sale of `property`, or corrects it when the property is already sold. */
export function openSaleSheet(property: Property): Promise<void> {
  return openSheet((closeSheet) => <SaleSheet property={property} onClose={closeSheet} />);
}
