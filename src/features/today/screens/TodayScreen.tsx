import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTabBarInset } from '@/components/bottomInsets';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { CoachCard } from '@/features/coach/components/CoachCard';
import { TrialNotice } from '@/features/plans/components/TrialNotice';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { ReminderOffer } from '@/features/reminders/components/ReminderOffer';
import { OfflineBanner, RejectedChangesBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useRecords } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import { selectDueTasks, type TaskGroup } from '@domain/dueTasks';
import { AddFirstContactButtons } from '../components/AddFirstContactButtons';
import { BacklogCard } from '../components/BacklogCard';
import { FinishedDayCard, WeekAheadCard } from '../components/FinishedDay';
import { LockedTasksRow } from '../components/LockedTasksRow';
import { TodayHeader } from '../components/TodayHeader';
import { TodayListRow } from '../components/TodayListRow';
import { buildGroupItems, type TodayListItem } from '../todayListItems';
import { calculateDayProgress, getAvailableTaskGroups, summarizeDayActivity } from '../todaySummary';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const groups = getAvailableTaskGroups(useEntitlements().hasProAccess);
  const listRef = useRef<FlashListRef<TodayListItem>>(null);
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useTabBarInset();
  const [expandedGroups, setExpandedGroups] = useState<Partial<Record<TaskGroup, boolean>>>({});

  const dueTasks = useMemo(() => selectDueTasks(records, today), [records, today]);
  const activity = useMemo(() => summarizeDayActivity(records.touches, today), [records.touches, today]);
  const remainingTasks = groups.flatMap((group) => dueTasks[group]);
  const lockedTaskCount = Object.values(dueTasks).flat().length - remainingTasks.length;
  const hasContacts = records.contacts.size > 0;
  const isDayFinished = hasContacts && remainingTasks.length === 0;
  useScrollToTop(listRef);

  function toggleGroup(group: TaskGroup): void {
    setExpandedGroups({ ...expandedGroups, [group]: !expandedGroups[group] });
  }

  const lockedTasksRow = <LockedTasksRow taskCount={lockedTaskCount} />;
  const listHeader = (
    <Column gap={SPACING.cardGap}>
      <OfflineBanner />
      <RejectedChangesBanner />
      <TrialNotice />
      {remainingTasks.length === 0 && !hasContacts && (
        <EmptyState icon="person-add" title={t('today.emptyTitle')} message={t('today.emptyMessage')}>
          <AddFirstContactButtons />
        </EmptyState>
      )}
      {isDayFinished && <FinishedDayCard activity={activity} />}
      {isDayFinished && lockedTasksRow}
      <CoachCard />
      {isDayFinished && <WeekAheadCard groups={groups} />}
      {isDayFinished && <ReminderOffer />}
      <BacklogCard cadenceTasks={dueTasks.cadence} />
      {/* Adds one gap below the cards, and none when there is no card. */}
      <View />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<TodayHeader progress={calculateDayProgress(remainingTasks, activity.completedContactIds)} />}
    >
      <FlashList
        ref={listRef}
        data={groups.flatMap((group) =>
          buildGroupItems(group, dueTasks[group], expandedGroups[group] ?? false),
        )}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <TodayListRow item={item} onToggleGroup={toggleGroup} />}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isDayFinished ? null : lockedTasksRow}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingTop: SPACING.cardGap,
          paddingHorizontal: SPACING.gutter,
          paddingBottom,
        }}
      />
    </Screen>
  );
}
