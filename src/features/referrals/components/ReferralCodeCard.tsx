import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useServices } from '@/runtime';
import { useProfile } from '@/sync/hooks';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';
import { REFERRED_TRIAL_DAYS, TRIAL_DAYS } from '@domain/entitlements';

const INVITE_LINK_PREFIX = 'keyfolk://invite/';
const TRIAL_LENGTHS = { referredTrialDays: REFERRED_TRIAL_DAYS, trialDays: TRIAL_DAYS };

export function ReferralCodeCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const handleError = useErrorHandler();
  const code = useProfile().referralCode;

  async function copyCode(): Promise<void> {
    await sharing.copyText(code);
    playSelectionHaptic();
    showToast({ message: t('referrals.codeCopied') });
  }

  function shareCode(): Promise<void> {
    return sharing.shareText(
      t('referrals.shareMessage', { ...TRIAL_LENGTHS, code, link: INVITE_LINK_PREFIX + code }),
    );
  }

  return (
    <HeroCard gap={SPACING.cardGap}>
      <Icon name="gift" size={32} color="heroGraphic" />
      <Column gap={4}>
        <Text role="heading" variant="title" color="onHero">
          {t('referrals.offerTitle', TRIAL_LENGTHS)}
        </Text>
        <Text variant="caption" color="heroCaption">
          {t('referrals.offerMessage', TRIAL_LENGTHS)}
        </Text>
      </Column>
      <Touchable
        label={t('referrals.copyCode', { code })}
        onPress={() => copyCode().catch(handleError)}
        style={styles.codeBox}
      >
        <Text
          variant="title"
          color="onHero"
          flex={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </Text>
        <Icon name="copy-outline" size={22} color="onHero" />
      </Touchable>
      <Button
        label={t('referrals.shareCode')}
        icon="share-outline"
        variant="onHero"
        onPress={() => shareCode().catch(handleError)}
      />
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codeBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.cardPadding,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.iconButton,
    borderColor: colors.heroGraphic,
  },
  code: { letterSpacing: 3 },
}));
