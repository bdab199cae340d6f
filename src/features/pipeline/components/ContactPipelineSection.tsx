import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { LeadBadge } from '@/features/prospecting/components/LeadBadge';
import { useLeadSummary } from '@/features/prospecting/hooks/useLeadSummary';
import { useFormatters } from '@/i18n/formatters';
import { useCollection } from '@/sync/hooks';
import type { Property } from '@domain/records';
import { filterByField } from '@domain/recordSet';
import { PROPERTY_TYPE_ICONS, STAGE_TONES } from '../appearance';
import { sortProperties } from '../propertyLists';

function PropertyRow({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tone = STAGE_TONES[property.stage];
  return (
    <ListRow
      title={property.title}
      caption={formatMoney(property.price)}
      leading={<IconTile icon={PROPERTY_TYPE_ICONS[property.type]} tone={tone} />}
      trailing={<Badge label={t(`terms.stage.${property.stage}`)} tone={tone} />}
      hasChevron
      onPress={() => router.navigate(`/properties/${property.id}`)}
    />
  );
}

function LeadRow({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation();
  const lead = useLeadSummary(leadId);
  if (!lead) return null;
  return (
    <ListRow
      title={lead.listingText}
      caption={t('prospecting.sequenceTitle')}
      leading={<IconTile icon="flame" tone={lead.status === 'active' ? 'amber' : 'slate'} />}
      trailing={<LeadBadge lead={lead} />}
      hasChevron
      onPress={() => router.navigate(`/leads/${lead.id}`)}
    />
  );
}

export function ContactPipelineSection({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const properties = sortProperties(filterByField(useCollection('properties'), 'sellerId', contactId));
  const leads = filterByField(useCollection('leads'), 'contactId', contactId);
  if (properties.length === 0 && leads.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('pipeline.contactSectionTitle')} />
      <ListCard>
        {properties.map((property) => (
          <PropertyRow key={property.id} property={property} />
        ))}
        {leads.map(({ id }) => (
          <LeadRow key={id} leadId={id} />
        ))}
      </ListCard>
    </>
  );
}
