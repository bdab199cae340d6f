import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroHeader } from '@/components/Hero';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { goBack } from '@/utils/navigation';
import { FREE_CONTACT_LIMIT, PRO_EMAIL_LIMIT } from '@domain/entitlements';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { PaywallReason } from '../paywallRoute';

interface PaywallHeaderProps {
  reason: PaywallReason;
  /** Forces the compact layout, to make room for content above the plans. */
  isCompact: boolean;
}

export function PaywallHeader({ reason, isCompact }: PaywallHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isFullSize = !isCompact && !isShortWindow;
  const title = t(`plans.headlines.${reason}.title`, {
    contactLimit: FREE_CONTACT_LIMIT,
    emailLimit: PRO_EMAIL_LIMIT,
  });
  return (
    <HeroHeader gap={6}>
      <Row gap={12} justify="space-between" align={isFullSize ? 'center' : 'flex-start'}>
        {isFullSize ? (
          <Logo size={36} />
        ) : (
          <Text role="heading" variant="title" color="onHero" flex={1}>
            {title}
          </Text>
        )}
        <IconButton icon="close" variant="onHeroSoft" label={t('common.close')} onPress={goBack} />
      </Row>
      {isFullSize && (
        <Text role="heading" variant="display" color="onHero">
          {title}
        </Text>
      )}
      <Text color="heroCaption">{t(`plans.headlines.${reason}.subtitle`)}</Text>
    </HeroHeader>
  );
}
