import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { PressHandler } from '@/components/Touchable';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useFormatters } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';
import { getLocalDate } from '@/utils/localDates';
import { listScoreImprovements, type ScoreImprovement } from '@domain/buyerScore';
import type { Buyer, Contact } from '@domain/records';
import { useToggleArchive } from '../hooks/useToggleArchive';
import { BuyerContactCard } from './BuyerContactCard';
import { CriteriaCard } from './CriteriaCard';
import { ScoreHero } from './ScoreHero';

const IMPROVEMENT_ICONS: Record<ScoreImprovement['kind'], { icon: IconName; tone: Tone }> = {
  preapproval: { icon: 'document-text', tone: 'sky' },
  cash: { icon: 'wallet', tone: 'sky' },
  timing: { icon: 'calendar', tone: 'orange' },
  urgency: { icon: 'time', tone: 'orange' },
  criteria: { icon: 'options', tone: 'violet' },
};

function ArchivedBanner({ buyer }: { buyer: Buyer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const toggleArchive = useToggleArchive(buyer);
  if (buyer.archivedAt === null) return null;
  const date = formatDate(getLocalDate(buyer.archivedAt), 'long');
  return (
    <Banner
      icon="archive-outline"
      message={t('buyers.detail.archivedNotice', { date })}
      action={{ label: t('buyers.detail.reactivate'), onPress: toggleArchive }}
    />
  );
}

interface ProfileTabProps {
  buyer: Buyer;
  contact: Contact;
  onEdit: PressHandler;
}

export function ProfileTab({ buyer, contact, onEdit }: ProfileTabProps): ReactNode {
  const { t } = useTranslation();
  const improvements = buyer.archivedAt === null ? listScoreImprovements(buyer) : [];
  return (
    <>
      <ReadOnlyBanner module="buyers" />
      <OfflineBanner />
      <ArchivedBanner buyer={buyer} />
      <ScoreHero buyer={buyer} />
      <BuyerContactCard contact={contact} />
      <SectionHeader title={t('buyers.detail.searchTitle')} />
      <CriteriaCard criteria={buyer} />
      {improvements.length > 0 && (
        <>
          <SectionHeader title={t('buyers.detail.improvementsTitle')} />
          <ListCard>
            {improvements.map(({ kind, points }) => (
              <ListRow
                key={kind}
                title={t(`buyers.detail.improvement.${kind}.title`)}
                caption={t(`buyers.detail.improvement.${kind}.advice`)}
                lineCount={0}
                leading={<IconTile {...IMPROVEMENT_ICONS[kind]} />}
                trailing={<Badge label={`+${points}`} tone="emerald" />}
                onPress={onEdit}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
