import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { openSheet } from '@/components/sheets/sheetStore';
import { EmptyState } from '@/components/States';
import { SettingsRow, SettingsSection, SettingsSwitchRow } from '@/features/settings/components/SettingsList';
import { useServices } from '@/runtime';
import type { TimeOfDay } from '@/settings/settingsStore';
import { DigestPreview } from '../components/DigestPreview';
import { TimePickerSheet } from '../components/TimePickerSheet';
import { useDailyReminder } from '../hooks/useDailyReminder';
import { formatTimeOfDay } from '../timeOfDay';

export function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { isActive, isDenied, time, enableReminder, disableReminder, setTime } = useDailyReminder();
  const header = <Header title={t('reminders.title')} />;

  async function changeTime(): Promise<void> {
    const newTime = await openSheet<TimeOfDay>((closeSheet) => (
      <TimePickerSheet initialTime={time} onSave={closeSheet} />
    ));
    if (!newTime) return;
    setTime(newTime);
    if (!isActive) await enableReminder();
  }

  if (isDenied) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="notifications-off"
          title={t('reminders.deniedTitle')}
          message={t('reminders.deniedMessage')}
        >
          <Button label={t('reminders.openSettings')} onPress={() => links.openSettings()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <DigestPreview time={time} isActive={isActive} />
      <SettingsSection footnote={t('reminders.explanation')}>
        <SettingsSwitchRow
          icon="notifications-outline"
          title={t('reminders.toggle')}
          value={isActive}
          onValueChange={(isOn) => (isOn ? void enableReminder() : disableReminder())}
        />
        <SettingsRow
          icon="time-outline"
          title={t('reminders.time')}
          value={formatTimeOfDay(time)}
          onPress={changeTime}
        />
      </SettingsSection>
    </Screen>
  );
}
