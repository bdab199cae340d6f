import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useRecordsSelector } from '@/sync/hooks';
import { SCREEN_OPTIONS } from './navigatorOptions';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  const isOnboarded = useRecordsSelector((records) => records.profile.onboardedAt !== null);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
