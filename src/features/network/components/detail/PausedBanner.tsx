import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Contact } from '@domain/records';
import { useReminderActions } from '../../hooks/useReminderActions';

export function PausedBanner({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { toggleReminders } = useReminderActions(contact);
  if (!contact.remindersPaused || contact.consentStatus === 'refused') return null;
  return (
    <Banner
      icon="pause-circle-outline"
      tone="sky"
      message={t('network.reminders.paused')}
      action={{ label: t('network.reminders.resumeShort'), onPress: toggleReminders }}
    />
  );
}
