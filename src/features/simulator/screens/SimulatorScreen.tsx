import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useEntitlements, useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useAreReportsLocked } from '@/features/stats/hooks/useAreReportsLocked';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useProfile } from '@/sync/hooks';
import { getChangedFields } from '@/utils/changedFields';
import type { SimulatorInputs } from '@domain/simulator';
import { MonthlyTargetsCard } from '../components/MonthlyTargetsCard';
import { SliderField } from '../components/SliderField';
import { YearlyTargetsHero } from '../components/YearlyTargetsHero';
import { getSimulatorFormValues, simulatorFormSchema } from '../simulatorForm';

const FIELD_NAMES = simulatorFormSchema.keyof().options;

function SimulatorHeader(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('simulator.title')} subtitle={t('simulator.subtitle')} />;
}

function SimulatorForm(): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  const requirePro = useProGuard('simulator');
  const submitMutations = useSubmitMutations();
  const [savedInputs, setSavedInputs] = useState<SimulatorInputs>(useProfile());
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(simulatorFormSchema),
    defaultValues: getSimulatorFormValues(savedInputs),
    mode: 'onChange',
  });
  const inputs = simulatorFormSchema.safeParse(useWatch({ control })).data ?? null;
  useDiscardGuard(formState.isDirty);

  const saveTarget = handleSubmit(async (newInputs) => {
    Keyboard.dismiss();
    const changes = getChangedFields(savedInputs, newInputs);
    const isSaved =
      Object.keys(changes).length === 0 ||
      (await submitMutations([{ type: 'profile.update', input: { changes } }]));
    if (!isSaved) return;
    showToast({ message: t('simulator.savedToast') });
    setSavedInputs(newInputs);
    reset(getSimulatorFormValues(newInputs));
  });

  return (
    <Screen
      header={<SimulatorHeader />}
      footer={
        <Button
          label={t('simulator.save')}
          icon={hasProAccess ? undefined : 'lock-closed'}
          onPress={requirePro(saveTarget)}
          isBusy={formState.isSubmitting}
        />
      }
    >
      <ReadOnlyBanner module="simulator" />
      <OfflineBanner />
      <YearlyTargetsHero inputs={inputs} />
      <MonthlyTargetsCard inputs={inputs} />
      <Card gap={0} style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <SliderField key={name} control={control} name={name} isReadOnly={!hasProAccess} />
        ))}
      </Card>
      <Text variant="caption" color="secondary" align="center">
        {t('simulator.actualExplanation')}
      </Text>
    </Screen>
  );
}

export function SimulatorScreen(): ReactNode {
  const isLocked = useAreReportsLocked();
  if (!isLocked) return <SimulatorForm />;
  return (
    <Screen header={<SimulatorHeader />}>
      <LockedModule module="simulator" />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: 12, paddingBottom: 8 } });
