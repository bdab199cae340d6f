import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import type { PressHandler } from '@/components/Touchable';
import { useSettings } from '@/settings/useSettings';
import { StepScreen } from './StepScreen';

interface ImportOfferStepProps {
  onImport: PressHandler;
  onSkip: PressHandler;
  onBack: () => void;
}

export function ImportOfferStep({ onImport, onSkip, onBack }: ImportOfferStepProps): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <StepScreen
      stepNumber={3}
      title={t('onboarding.importOffer.title')}
      subtitle={t('onboarding.importOffer.subtitle')}
      onBack={onBack}
      footer={
        <>
          <Button icon="download-outline" label={t('onboarding.importOffer.accept')} onPress={onImport} />
          <Button variant="text" label={t('onboarding.importOffer.skip')} onPress={onSkip} />
        </>
      }
    >
      <Column justify="center" style={styles.illustration}>
        <Illustration icon="people" />
      </Column>
      <ListCard>
        <ListRow
          title={t('onboarding.crashReports.title')}
          caption={t('onboarding.crashReports.caption')}
          lineCount={0}
          actions={
            <Switch
              label={t('onboarding.crashReports.title')}
              value={settings.crashReportsEnabled}
              onValueChange={(crashReportsEnabled) => updateSettings({ crashReportsEnabled })}
            />
          }
        />
      </ListCard>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ illustration: { flexGrow: 1 } });
