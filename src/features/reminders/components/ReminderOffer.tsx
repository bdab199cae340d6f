import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { hideToast, showToast } from '@/components/Toast';
import { useSettings } from '@/settings/useSettings';
import { useDailyReminder } from '../hooks/useDailyReminder';
import { formatTimeOfDay } from '../timeOfDay';

function openReminderScreen(): void {
  hideToast();
  router.navigate('/reminder');
}

export function ReminderOffer(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { enableReminder } = useDailyReminder();
  if (settings.reminderEnabled || settings.reminderOfferDismissed) return null;
  const time = formatTimeOfDay(settings.reminderTime);

  async function acceptOffer(): Promise<void> {
    const isActive = await enableReminder();
    showToast({
      message: isActive ? t('reminders.enabledToast', { time }) : t('reminders.deniedTitle'),
      isError: !isActive,
      action: { label: t('reminders.change'), onPress: openReminderScreen },
    });
  }

  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconTile icon="notifications" tone="amber" />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{t('reminders.offerTitle')}</Text>
          <Text variant="caption" color="secondary">
            {t('reminders.offerMessage', { time })}
          </Text>
        </Column>
      </Row>
      <Row gap={8}>
        <Button
          size="small"
          variant="secondary"
          flex={1}
          label={t('reminders.offerDecline')}
          onPress={() => updateSettings({ reminderOfferDismissed: true })}
        />
        <Button
          size="small"
          variant="soft"
          flex={1}
          label={t('reminders.offerAccept')}
          onPress={acceptOffer}
        />
      </Row>
    </Card>
  );
}
