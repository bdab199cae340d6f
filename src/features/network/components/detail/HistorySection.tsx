import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/theme/tokens';
import { useContactTouches } from '../../hooks/useContactTouches';
import { EmptyHistoryCard } from '../touches/EmptyHistoryCard';
import { TouchItem } from '../touches/TouchItem';

const RECENT_TOUCH_COUNT = 5;
const NOTE_LINE_COUNT = 3;

export function HistorySection({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const touches = useContactTouches(contactId);
  const recentTouches = touches.slice(0, RECENT_TOUCH_COUNT);
  const count = touches.length;
  return (
    <>
      <SectionHeader
        title={t('network.history.title')}
        caption={count > 0 ? t('network.history.touchCount', { count }) : undefined}
      />
      {count === 0 ? (
        <EmptyHistoryCard />
      ) : (
        <ListCard>
          <View style={{ padding: SPACING.cardPadding }}>
            {recentTouches.map((touch, index) => (
              <TouchItem
                key={touch.id}
                touch={touch}
                isLast={index === recentTouches.length - 1}
                noteLineCount={NOTE_LINE_COUNT}
              />
            ))}
          </View>
          {count > RECENT_TOUCH_COUNT && (
            <Button
              variant="text"
              label={t('network.history.showAll', { count })}
              onPress={() => router.navigate(`/contacts/${contactId}/history`)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
