import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useCollection } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import type { Buyer } from '@domain/records';
import { filterByField } from '@domain/recordSet';
import { describeBudget, describePropertyCriteria, joinCaptionParts } from '../buyerTexts';
import { useBuyerMatches } from '../hooks/useBuyerMatches';
import { ScoreRing } from './ScoreRing';

function BuyerRow({ buyer }: { buyer: Buyer }): ReactNode {
  const { t } = useTranslation();
  const { activeMatchCount } = useBuyerMatches(buyer);
  const status =
    buyer.archivedAt === null ? t('buyers.matchCount', { count: activeMatchCount }) : t('buyers.archived');
  return (
    <ListRow
      title={describePropertyCriteria(buyer) || t('buyers.contactSection.anyProperty')}
      caption={joinCaptionParts([describeBudget(buyer), status])}
      leading={<ScoreRing score={buyer.score} size={44} />}
      hasChevron
      onPress={() => router.navigate(`/buyers/${buyer.id}`)}
    />
  );
}

export function ContactBuyerSection({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const contactBuyers = filterByField(useCollection('buyers'), 'contactId', contactId);
  if (contactBuyers.length === 0) return null;
  return (
    <Column gap={SPACING.cardGap}>
      <SectionHeader title={t('buyers.contactSection.title')} />
      <ListCard>
        {contactBuyers.map((buyer) => (
          <BuyerRow key={buyer.id} buyer={buyer} />
        ))}
      </ListCard>
    </Column>
  );
}
