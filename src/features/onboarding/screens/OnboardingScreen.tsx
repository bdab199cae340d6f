import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useProfile } from '@/sync/hooks';
import { getChangedFields } from '@/utils/changedFields';
import type { ProfileChanges } from '@domain/mutations/types';
import { ImportOfferStep } from '../components/ImportOfferStep';
import { NameStep } from '../components/NameStep';
import { TargetsStep } from '../components/TargetsStep';
import { useOnboardingForms } from '../hooks/useOnboardingForms';

type Step = 'name' | 'targets' | 'importOffer';

export function OnboardingScreen(): ReactNode {
  const profile = useProfile();
  const submitMutations = useSubmitMutations();
  const { nameForm, targetsForm } = useOnboardingForms(profile);
  const [step, setStep] = useState<Step>('name');
  const isImportRequested = useRef(false);
  const isOnboarded = profile.onboardedAt !== null;

  // Another device can also finish the onboarding.
  useEffect(() => {
    if (!isOnboarded) return;
    router.dismissTo('/');
    if (isImportRequested.current) router.navigate('/import');
  }, [isOnboarded]);

  async function saveProfile(values: ProfileChanges): Promise<boolean> {
    const changes = getChangedFields(profile, values);
    if (Object.keys(changes).length === 0) return true;
    return submitMutations([{ type: 'profile.update', input: { changes } }]);
  }

  async function completeStep(values: ProfileChanges, nextStep: Step): Promise<void> {
    if (await saveProfile(values)) setStep(nextStep);
  }

  async function finishOnboarding({ opensImport }: { opensImport: boolean }): Promise<void> {
    isImportRequested.current = opensImport;
    await saveProfile({ onboardedAt: new Date().toISOString() });
  }

  switch (step) {
    case 'name':
      return <NameStep form={nameForm} onSubmit={(values) => completeStep(values, 'targets')} />;
    case 'targets':
      return (
        <TargetsStep
          form={targetsForm}
          onSubmit={(values) => completeStep(values, 'importOffer')}
          onBack={() => setStep('name')}
        />
      );
    case 'importOffer':
      return (
        <ImportOfferStep
          onImport={() => finishOnboarding({ opensImport: true })}
          onSkip={() => finishOnboarding({ opensImport: false })}
          onBack={() => setStep('targets')}
        />
      );
  }
}
