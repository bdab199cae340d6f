import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormChipField, FormTextField } from '@/components/forms/FormFields';
import { Column, Row } from '@/components/Layout';
import { getPropertyTypeOptions } from '@/features/pipeline/propertyTexts';
import { FINANCING_STATUSES, URGENCIES } from '@domain/records';
import type { BuyerFormOutput, BuyerFormValues } from '../buyerFormSchema';
import { CitySuggestions } from './CitySuggestions';

export function CriteriaFields({
  form,
}: {
  form: UseFormReturn<BuyerFormValues, unknown, BuyerFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, setFocus, setValue, trigger } = form;
  const typedCity = useWatch({ control, name: 'city' });

  /** The range error sits under the minimum, and raising the maximum also corrects it. */
  function changeBudgetMax(text: string): void {
    setValue('budgetMax', text, { shouldDirty: true });
    if (getFieldState('budgetMin').invalid || getFieldState('budgetMax').invalid)
      void trigger(['budgetMin', 'budgetMax']);
  }

  return (
    <>
      <Row gap={12} align="flex-start">
        <FormTextField
          control={control}
          name="budgetMin"
          label={t('buyers.form.budgetMin')}
          kind="amount"
          flex={1}
          formatOnBlur={formatAmountInput}
          onNext={() => setFocus('budgetMax')}
        />
        <FormTextField
          control={control}
          name="budgetMax"
          label={t('buyers.form.budgetMax')}
          kind="amount"
          flex={1}
          formatOnBlur={formatAmountInput}
          onChangeText={changeBudgetMax}
          onNext={() => setFocus('city')}
        />
      </Row>
      <Column gap={8}>
        <Row gap={12} align="flex-start">
          <FormTextField
            control={control}
            name="city"
            label={t('buyers.form.city')}
            kind="name"
            flex={1}
            onNext={() => setFocus('roomsMin')}
          />
          <FormTextField
            control={control}
            name="roomsMin"
            label={t('buyers.form.roomsMin')}
            kind="count"
            flex={1}
          />
        </Row>
        <CitySuggestions
          typedText={typedCity}
          onSelect={(city) => setValue('city', city, { shouldDirty: true, shouldValidate: true })}
        />
      </Column>
      <FormChipField
        control={control}
        name="type"
        label={t('buyers.form.type')}
        isOptional
        options={getPropertyTypeOptions()}
      />
      <FormChipField
        control={control}
        name="financing"
        label={t('buyers.form.financing')}
        isOptional
        options={FINANCING_STATUSES.map((value) => ({ value, label: t(`buyers.financing.${value}`) }))}
      />
      <FormChipField
        control={control}
        name="urgency"
        label={t('buyers.form.urgency')}
        isOptional
        options={URGENCIES.map((value) => ({ value, label: t(`buyers.urgency.${value}`) }))}
      />
    </>
  );
}
