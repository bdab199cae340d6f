import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Divider, ListCard } from '@/components/Card';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormTextField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useProfile } from '@/sync/hooks';
import { getChangedFields } from '@/utils/changedFields';
import { formatSalesHint, getProfileFormValues, profileFormSchema } from '../profileForm';

function EmailCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} tone="emerald" size={52} />}
        title={email ?? t('account.profile.missingEmail')}
        caption={t(email === null ? 'account.profile.missingEmailCaption' : 'account.profile.emailCaption')}
        lineCount={0}
      />
    </ListCard>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const [initialProfile] = useState(useProfile());
  const submitMutations = useSubmitMutations();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileFormValues(initialProfile),
    mode: 'onTouched',
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const [yearlyTarget, avgCommission] = useWatch({ control, name: ['yearlyTarget', 'avgCommission'] });

  const saveProfile = handleSubmit(async (values) => {
    const changes = getChangedFields(initialProfile, values);
    if (Object.keys(changes).length === 0) return leaveScreen();
    const message = t('account.profile.saved');
    if (await submitMutations([{ type: 'profile.update', input: { changes } }], { message })) leaveScreen();
  });

  return (
    <Screen
      header={<Header variant="close" title={t('account.profile.title')} />}
      footer={<Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={saveProfile} />}
    >
      <EmailCard />
      <FormTextField
        control={control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('account.profile.name')}
        onNext={() => setFocus('emailSignature')}
      />
      <FormTextField
        control={control}
        name="emailSignature"
        kind="notes"
        label={t('account.profile.signature')}
        placeholder={t('account.profile.signaturePlaceholder')}
        hint={t('account.profile.signatureHint')}
      />
      <Divider />
      <Text role="heading" variant="heading">
        {t('account.profile.targets')}
      </Text>
      <FormTextField
        control={control}
        name="yearlyTarget"
        kind="amount"
        label={t('account.profile.yearlyTarget')}
        formatOnBlur={formatAmountInput}
        onNext={() => setFocus('avgCommission')}
      />
      <FormTextField
        control={control}
        name="avgCommission"
        kind="amount"
        label={t('account.profile.avgCommission')}
        hint={formatSalesHint(yearlyTarget, avgCommission)}
        formatOnBlur={formatAmountInput}
      />
    </Screen>
  );
}
