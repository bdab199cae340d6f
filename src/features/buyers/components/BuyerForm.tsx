import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FormContactField } from '@/features/contacts/components/FormContactField';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useCollection } from '@/sync/hooks';
import { filterByField } from '@domain/recordSet';
import {
  buyerFormSchema,
  calculateFormScore,
  type BuyerFormOutput,
  type BuyerFormValues,
} from '../buyerFormSchema';
import { CriteriaFields } from './CriteriaFields';
import { ScoreRing } from './ScoreRing';

function ExistingSearchBanner({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const [existingBuyer] = filterByField(useCollection('buyers'), 'contactId', contactId);
  if (!existingBuyer) return null;
  return (
    <Banner
      icon="information-circle-outline"
      tone="sky"
      message={t('buyers.form.existingSearch')}
      action={{
        label: t('buyers.form.openExistingSearch'),
        onPress: () => router.navigate(`/buyers/${existingBuyer.id}`),
      }}
    />
  );
}

interface BuyerFormProps {
  title: string;
  subtitle?: string;
  defaultValues: BuyerFormValues;
  hasContactField?: boolean;
  /** Resolves to true when the buyer is saved. */
  onSave: (values: BuyerFormOutput) => Promise<boolean>;
  /** The default goes back. */
  navigateAfterSave?: () => void;
}

export function BuyerForm({
  title,
  subtitle,
  defaultValues,
  hasContactField,
  onSave,
  navigateAfterSave,
}: BuyerFormProps): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('buyers');
  const form = useForm({ resolver: zodResolver(buyerFormSchema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const values = useWatch({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  // After submission, the existing search could be the one that this form created.
  const contactIdToCheck =
    hasContactField && !isSubmitting && !isSubmitSuccessful ? values.contact?.id : undefined;

  const saveBuyer = form.handleSubmit(async (output) => {
    if (await onSave(output)) leaveScreen(navigateAfterSave);
  });

  return (
    <Screen
      header={
        <Header variant="close" title={title} subtitle={subtitle}>
          <Text aria-hidden variant="caption" color="secondary">
            {t('buyers.form.score')}
          </Text>
          <ScoreRing score={calculateFormScore(values)} />
        </Header>
      }
      footer={<Button label={t('buyers.form.save')} onPress={requirePro(saveBuyer)} isBusy={isSubmitting} />}
    >
      <Column gap={16}>
        <ReadOnlyBanner module="buyers" />
        {hasContactField && (
          <FormContactField
            control={form.control}
            name="contact"
            label={t('buyers.form.contact')}
            canCreate
          />
        )}
        {contactIdToCheck && <ExistingSearchBanner contactId={contactIdToCheck} />}
        <CriteriaFields form={form} />
      </Column>
    </Screen>
  );
}
