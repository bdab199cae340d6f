import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormChipField, FormDateField, FormTextField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { FormPhoneField } from '@/features/contacts/components/FormPhoneField';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useCollection, useProfile } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { normalizePhoneNumber } from '@/utils/phone';
import { CONSENT_STATUSES } from '@domain/records';
import { findLeadContact } from '../leadDuplicates';
import {
  buildLeadFormInput,
  createLeadFormSchema,
  type LeadFormInput,
  type LeadFormOutput,
} from '../leadFormSchema';
import type { LeadSummary } from '../leadSummaries';
import { ConsentNotice } from './ConsentNotice';

type LeadFormControl = Control<LeadFormInput, unknown, LeadFormOutput>;

function DuplicateNotice({ control }: { control: LeadFormControl }): ReactNode {
  const { t } = useTranslation();
  const [name, phoneText] = useWatch({ control, name: ['name', 'phoneE164'] });
  const phoneE164 = normalizePhoneNumber(phoneText, useProfile().countryCode);
  // The contact that this form creates must not count as a duplicate while the screen closes.
  const [initialContacts] = useState(useCollection('contacts'));
  const contact = findLeadContact(initialContacts, { name, phoneE164 });
  if (!contact || name.trim() === '') return null;
  return (
    <Banner
      icon="people-outline"
      tone="sky"
      message={t('prospecting.form.duplicateHint', { name: contact.name })}
    />
  );
}

/** A new refusal is recorded by closing the lead, so its chip is shown only when `hasRefused` is true. */
function ConsentFields({
  control,
  hasRefused,
}: {
  control: LeadFormControl;
  hasRefused: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const consentStatus = useWatch({ control, name: 'consentStatus' });
  const statuses = CONSENT_STATUSES.filter((status) => hasRefused || status !== 'refused');
  return (
    <>
      <FormChipField
        control={control}
        name="consentStatus"
        label={t('prospecting.consent.label')}
        options={statuses.map((status) => ({
          value: status,
          label: t(`prospecting.consent.status.${status}`),
        }))}
      />
      {consentStatus === 'unknown' && <ConsentNotice />}
      {consentStatus === 'granted' && (
        <FormDateField
          control={control}
          name="consentDate"
          label={t('prospecting.consent.date')}
          maxDate={today}
        />
      )}
    </>
  );
}

interface LeadFormProps {
  /** Omit it for a new lead. */
  initialLead?: LeadSummary;
  /** Returns an error for the name field that depends on other records, or null. */
  getNameError?: (values: LeadFormOutput) => string | null;
  /** Resolves to false when nothing was saved. */
  onSave: (values: LeadFormOutput) => Promise<boolean>;
  /** The default goes back. */
  navigateAfterSave?: () => void;
}

export function LeadForm({ initialLead, getNameError, onSave, navigateAfterSave }: LeadFormProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useProfile();
  const today = useToday();
  const requirePro = useProGuard('prospecting');
  const isNew = initialLead === undefined;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(createLeadFormSchema(countryCode, today)),
    defaultValues: buildLeadFormInput(initialLead, today),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveLead(values: LeadFormOutput): Promise<void> {
    const message = getNameError?.(values);
    if (message) setError('name', { message }, { shouldFocus: true });
    else if (await onSave(values)) leaveScreen(navigateAfterSave);
  }

  return (
    <Screen
      header={
        <Header
          variant="close"
          title={t(isNew ? 'prospecting.form.newTitle' : 'prospecting.form.editTitle')}
          subtitle={t('prospecting.privateSeller')}
        />
      }
      footer={<Button label={t('prospecting.form.save')} onPress={requirePro(handleSubmit(saveLead))} />}
    >
      <Column gap={16}>
        <ReadOnlyBanner module="prospecting" />
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('contacts.name')}
          onNext={() => setFocus('phoneE164')}
        />
        <FormPhoneField control={control} name="phoneE164" onNext={() => setFocus('listingText')} />
        {isNew && <DuplicateNotice control={control} />}
        <FormTextField
          control={control}
          name="listingText"
          label={t('prospecting.form.listing')}
          placeholder={t('prospecting.form.listingPlaceholder')}
          autoCorrect={false}
          onNext={() => setFocus('listedPrice')}
        />
        <Row gap={12} align="flex-start">
          <FormTextField
            control={control}
            name="listedPrice"
            kind="amount"
            flex={1}
            label={t('prospecting.form.price')}
            formatOnBlur={formatAmountInput}
          />
          {isNew && (
            <FormDateField
              control={control}
              name="startAt"
              flex={1}
              label={t('prospecting.form.startDate')}
              maxDate={today}
            />
          )}
        </Row>
        <ConsentFields control={control} hasRefused={initialLead?.contact.consentStatus === 'refused'} />
      </Column>
    </Screen>
  );
}
