import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { StepBar } from '@/components/Progress';
import { SPACING } from '@/theme/tokens';
import { COMPOSER_STEPS } from '../campaignForm';
import type { Composer } from '../hooks/useComposer';

export function ComposerHeader({ composer }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();
  const stepIndex = COMPOSER_STEPS.indexOf(composer.step);
  const stepText = t('campaigns.composer.step', { number: stepIndex + 1, total: COMPOSER_STEPS.length });
  return (
    <>
      <Header
        variant={stepIndex === 0 ? 'close' : 'back'}
        title={t(`campaigns.${composer.step}.title`)}
        subtitle={stepText}
        onBack={composer.openPreviousStep}
      >
        {composer.canSave && (
          <Button
            label={t('campaigns.composer.save')}
            variant="secondary"
            size="small"
            disabled={composer.isQueuing}
            isBusy={composer.isSaving}
            onPress={composer.saveDraft}
          />
        )}
      </Header>
      <View style={styles.stepBar}>
        <StepBar
          label={stepText}
          stepColors={COMPOSER_STEPS.map((_, index) => (index <= stepIndex ? 'accent' : 'track'))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepBar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
