import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Divider, ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useFormatters } from '@/i18n/formatters';
import { useRecordsSelector } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import type { Property } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { getDueTone, PROPERTY_TYPE_ICONS, STAGE_TONES } from '../appearance';
import { useMoveStage } from '../hooks/useMoveStage';
import { describeProperty, describePropertyStatus } from '../propertyTexts';

interface PropertyCardProps {
  property: Property;
  hasStageBadge?: boolean;
}

function SellerStatus({ property, onPress }: { property: Property; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const seller = useRecordsSelector((records) => findRecord(records.contacts, property.sellerId));
  const sellerName = seller?.name ?? t('pipeline.noSeller');
  const { nextFollowUpAt } = property;
  const isFollowUpRefused = nextFollowUpAt !== null && seller?.consentStatus === 'refused';
  const statusText = isFollowUpRefused
    ? t('tasks.unavailable.refused')
    : describePropertyStatus(property, today);
  const dueTone =
    nextFollowUpAt === null || isFollowUpRefused ? undefined : getDueTone(nextFollowUpAt, today);
  return (
    <Touchable label={`${sellerName}, ${statusText}`} onPress={onPress} style={styles.status}>
      <Text variant="label" color={seller ? 'text' : 'secondary'} numberOfLines={1}>
        {sellerName}
      </Text>
      <Text variant={dueTone ? 'label' : 'caption'} color={dueTone ?? 'secondary'}>
        {statusText}
      </Text>
    </Touchable>
  );
}

export function PropertyCard({ property, hasStageBadge }: PropertyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { hasProAccess } = useEntitlements();
  const openStageMenu = useMoveStage();
  const description = describeProperty(property);
  const price = formatMoney(property.price);
  const stageLabel = t(`terms.stage.${property.stage}`);
  const openProperty = (): void => router.navigate(`/properties/${property.id}`);

  return (
    <ListCard>
      <Column style={styles.content}>
        <Touchable
          label={[property.title, description, price, stageLabel].join(', ')}
          onPress={openProperty}
          style={styles.summary}
        >
          <IconTile icon={PROPERTY_TYPE_ICONS[property.type]} tone={STAGE_TONES[property.stage]} size={48} />
          <Column flex={1} gap={2}>
            <Row gap={8} align="baseline">
              <Text variant="bodyStrong" flex={1} numberOfLines={2}>
                {property.title}
              </Text>
              <Text variant="heading">{price}</Text>
            </Row>
            <Row gap={8}>
              <Text variant="caption" color="secondary" flex={1} numberOfLines={2}>
                {description}
              </Text>
              {hasStageBadge && <Badge label={stageLabel} tone={STAGE_TONES[property.stage]} />}
            </Row>
          </Column>
        </Touchable>
        <Divider />
        <Row gap={12}>
          <SellerStatus property={property} onPress={openProperty} />
          {hasProAccess && (
            <Button
              size="small"
              variant="soft"
              label={t('pipeline.move.action')}
              accessibilityLabel={t('pipeline.move.actionLabel', { title: property.title })}
              onPress={() => openStageMenu(property)}
            />
          )}
        </Row>
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.rowPadding },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.rowPadding },
  status: { flex: 1, paddingVertical: 12 },
});
