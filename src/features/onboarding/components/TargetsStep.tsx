import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatAmountInput } from '@/components/forms/fieldSchemas';
import { FormTextField } from '@/components/forms/FormFields';
import { calculateRequiredSales } from '@domain/simulator';
import { targetsFormSchema, type TargetsForm, type TargetValues } from '../hooks/useOnboardingForms';
import { RequiredSalesCard } from './RequiredSalesCard';
import { StepScreen } from './StepScreen';

interface TargetsStepProps {
  form: TargetsForm;
  onSubmit: (values: TargetValues) => Promise<void>;
  onBack: () => void;
}

export function TargetsStep({ form, onSubmit, onBack }: TargetsStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = form;
  const { data: targets } = targetsFormSchema.safeParse(useWatch({ control }));
  return (
    <StepScreen
      stepNumber={2}
      title={t('onboarding.targets.title')}
      subtitle={t('onboarding.targets.subtitle')}
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={handleSubmit(onSubmit)} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="yearlyTarget"
          kind="amount"
          label={t('onboarding.targets.yearlyTarget')}
          formatOnBlur={formatAmountInput}
          selectTextOnFocus
          onNext={() => setFocus('avgCommission')}
        />
        <FormTextField
          control={control}
          name="avgCommission"
          kind="amount"
          label={t('onboarding.targets.avgCommission')}
          formatOnBlur={formatAmountInput}
          selectTextOnFocus
        />
      </Card>
      <RequiredSalesCard
        saleCount={targets ? calculateRequiredSales(targets.yearlyTarget, targets.avgCommission) : null}
      />
    </StepScreen>
  );
}
