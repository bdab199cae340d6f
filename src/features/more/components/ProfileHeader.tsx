import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { HeaderRow } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSyncSummary } from '@/features/unsyncedChanges/hooks/useSyncSummary';
import { useProfile } from '@/sync/hooks';

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { status, label, icon, tone } = useSyncSummary();
  const statusColor = status === 'saved' || status === 'saving' ? 'secondary' : tone;

  return (
    <HeaderRow>
      <Avatar name={displayName} tone="emerald" size={52} />
      {/* The status line alone would be too small a target. */}
      <Touchable
        label={`${displayName}, ${label}`}
        onPress={() => router.navigate('/unsynced-changes')}
        style={styles.summary}
      >
        <Text variant="title" numberOfLines={1}>
          {displayName}
        </Text>
        <Row gap={6}>
          <Icon name={icon} size={16} color={statusColor} />
          <Text variant="caption" color={statusColor} flex={1}>
            {label}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon="create-outline"
        label={t('more.editProfile')}
        onPress={() => router.navigate('/profile')}
      />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingLeft: 2 } });
