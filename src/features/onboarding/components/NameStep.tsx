import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormFields';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useFormatters } from '@/i18n/formatters';
import { useRuntime } from '@/runtime';
import { useProfile } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { getLocalDate } from '@/utils/localDates';
import type { NameForm, NameValues } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

function TrialBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { trialEndsAt, referredBy } = useProfile();
  const { isTrial } = useEntitlements();
  if (!isTrial || trialEndsAt === null) return null;
  return (
    <Banner
      icon="gift-outline"
      tone="emerald"
      title={referredBy === null ? undefined : t('onboarding.name.referralApplied')}
      message={t('onboarding.name.trial', { date: formatDate(getLocalDate(trialEndsAt), 'long') })}
    />
  );
}

/** The way out for an agent who has signed in with the wrong identity and reached an empty account. */
function SwitchAccountLink(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const { email } = useProfile();
  return (
    <Column gap={4} align="center" style={{ padding: SPACING.cardGap }}>
      {email !== null && (
        <Text variant="caption" color="secondary" align="center">
          {t('onboarding.name.signedInAs', { email })}
        </Text>
      )}
      <TextLink label={t('onboarding.name.switchAccount')} onPress={() => sessionManager.signOut()} />
    </Column>
  );
}

interface NameStepProps {
  form: NameForm;
  onSubmit: (values: NameValues) => Promise<void>;
}

export function NameStep({ form, onSubmit }: NameStepProps): ReactNode {
  const { t } = useTranslation();
  const submitForm = form.handleSubmit(onSubmit);
  return (
    <StepScreen
      stepNumber={1}
      title={t('onboarding.name.title')}
      subtitle={t('onboarding.name.subtitle')}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          kind="name"
          label={t('onboarding.name.label')}
          placeholder={t('onboarding.name.placeholder')}
          autoComplete="name"
          autoFocus
          onNext={() => void submitForm()}
        />
      </Card>
      <TrialBanner />
      <SwitchAccountLink />
    </StepScreen>
  );
}
