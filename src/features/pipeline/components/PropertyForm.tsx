import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormChipField, FormTextField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { CitySuggestions } from '@/features/buyers/components/CitySuggestions';
import { FormContactField } from '@/features/contacts/components/FormContactField';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import type { Property } from '@domain/records';
import {
  buildPropertyFormInput,
  OPEN_STAGES,
  propertyFormSchema,
  type PropertyFormOutput,
} from '../propertyFormSchema';
import { getPropertyTypeOptions } from '../propertyTexts';

interface PropertyFormProps {
  title: string;
  subtitle?: string;
  initialProperty: Partial<Property>;
  hasSellerField?: boolean;
  hasStageField?: boolean;
  /** Resolves to false when nothing was saved. */
  onSave: (output: PropertyFormOutput) => Promise<boolean>;
  /** The default goes back. */
  navigateAfterSave?: () => void;
}

export function PropertyForm({
  title,
  subtitle,
  initialProperty,
  hasSellerField,
  hasStageField,
  onSave,
  navigateAfterSave,
}: PropertyFormProps): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('pipeline');
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(propertyFormSchema),
    defaultValues: buildPropertyFormInput(initialProperty),
  });
  const typedCity = useWatch({ control, name: 'city' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveProperty(output: PropertyFormOutput): Promise<void> {
    if (await onSave(output)) leaveScreen(navigateAfterSave);
  }

  return (
    <Screen
      header={<Header variant="close" title={title} subtitle={subtitle} />}
      footer={<Button label={t('pipeline.form.save')} onPress={requirePro(handleSubmit(saveProperty))} />}
    >
      <Column gap={16}>
        <ReadOnlyBanner module="pipeline" />
        <FormTextField
          control={control}
          name="title"
          label={t('pipeline.form.title')}
          placeholder={t('pipeline.form.titlePlaceholder')}
          autoCorrect={false}
          onNext={() => setFocus('city')}
        />
        <Column gap={8}>
          <FormTextField
            control={control}
            name="city"
            kind="name"
            label={t('pipeline.form.city')}
            onNext={() => setFocus('rooms')}
          />
          <CitySuggestions
            typedText={typedCity}
            onSelect={(city) => setValue('city', city, { shouldDirty: true, shouldValidate: true })}
          />
        </Column>
        <FormChipField
          control={control}
          name="type"
          label={t('pipeline.form.type')}
          options={getPropertyTypeOptions()}
        />
        <Row gap={12} align="flex-start">
          <FormTextField
            control={control}
            name="rooms"
            kind="count"
            flex={2}
            label={t('pipeline.form.rooms')}
            placeholder={t('common.optional')}
            onNext={() => setFocus('price')}
          />
          <FormTextField
            control={control}
            name="price"
            kind="amount"
            flex={3}
            label={t('pipeline.askingPrice')}
            formatOnBlur={formatAmountInput}
          />
        </Row>
        {hasSellerField && (
          <FormContactField
            control={control}
            name="seller"
            label={t('pipeline.seller')}
            isOptional
            canCreate
          />
        )}
        {hasStageField && (
          <FormChipField
            control={control}
            name="stage"
            label={t('pipeline.form.stage')}
            options={OPEN_STAGES.map((stage) => ({ value: stage, label: t(`terms.stage.${stage}`) }))}
          />
        )}
      </Column>
    </Screen>
  );
}
