import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCardItem } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import type { TaskGroup } from '@domain/dueTasks';
import type { TodayListItem } from '../todayListItems';
import { TaskRow } from './TaskRow';

const GROUP_ICONS: Record<TaskGroup, { icon: IconName; tone: Tone }> = {
  cadence: { icon: 'people', tone: 'emerald' },
  pipeline: { icon: 'home', tone: 'violet' },
  postsale: { icon: 'heart', tone: 'rose' },
  prospecting: { icon: 'flame', tone: 'amber' },
};

interface TodayListRowProps {
  item: TodayListItem;
  onToggleGroup: (group: TaskGroup) => void;
}

export function TodayListRow({ item, onToggleGroup }: TodayListRowProps): ReactNode {
  const { t } = useTranslation();
  switch (item.type) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionHeader
            title={t(`today.groups.${item.group}`)}
            count={item.taskCount}
            leading={<IconTile size={26} {...GROUP_ICONS[item.group]} />}
          />
        </View>
      );
    case 'task':
      return (
        <View style={item.isLast && styles.groupEnd}>
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            <TaskRow key={item.task.id} task={item.task} />
          </ListCardItem>
        </View>
      );
    case 'toggle':
      return (
        <View style={styles.groupEnd}>
          <ListCardItem isFirst={false} isLast>
            <Button
              variant="text"
              label={item.isExpanded ? t('today.showFewer') : t('today.showAll', { count: item.taskCount })}
              onPress={() => onToggleGroup(item.group)}
            />
          </ListCardItem>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  groupEnd: { paddingBottom: SPACING.cardGap },
});
