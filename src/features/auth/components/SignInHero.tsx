import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { CheckCircle } from '@/components/CheckCircle';
import { HeroHeader } from '@/components/Hero';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { RADII } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const ILLUSTRATION_PRICE = 420_000;

/** The logo above an illustration of a greeting that leads to a sale. `isCompact` omits the last card. */
export function SignInHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatCompactMoney } = useFormatters();
  const styles = useStyles();
  return (
    <HeroHeader style={styles.hero}>
      <Row gap={10} style={styles.brand}>
        <Logo />
        <Text variant="title" color="onHero">
          {t('auth.appName')}
        </Text>
      </Row>
      <Column aria-hidden gap={16} justify="center" style={styles.illustration}>
        <View style={[styles.card, styles.contactCard]}>
          <ListRow
            title={t('auth.illustration.contactName')}
            caption={t('auth.illustration.contactCaption')}
            lineCount={1}
            leading={<Avatar name={t('auth.illustration.contactName')} tone="violet" />}
            trailing={<IconTile icon="logo-whatsapp" tone="emerald" shape="round" />}
          />
        </View>
        <View style={[styles.card, styles.mandateCard]}>
          <ListRow
            title={t('auth.illustration.mandateTitle')}
            caption={t('auth.illustration.mandateCaption')}
            lineCount={1}
            leading={<IconTile icon="home" tone="amber" size={44} />}
            trailing={<Badge label={formatCompactMoney(ILLUSTRATION_PRICE)} tone="emerald" />}
          />
        </View>
        {!isCompact && (
          <View style={[styles.card, styles.saleCard]}>
            <ListRow
              title={t('terms.stage.sold')}
              caption={t('auth.illustration.saleCaption')}
              lineCount={1}
              leading={<IconTile icon="key" tone="emerald" size={44} />}
              trailing={<CheckCircle isChecked />}
            />
          </View>
        )}
      </Column>
    </HeroHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { flexGrow: 1 },
  brand: { paddingTop: 6 },
  illustration: { flexGrow: 1, paddingVertical: 12, paddingHorizontal: 8 },
  card: {
    width: '88%',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 12px 24px ${colors.shadow}`,
  },
  contactCard: { transform: [{ rotate: '-3deg' }] },
  mandateCard: { alignSelf: 'flex-end', transform: [{ rotate: '2deg' }] },
  saleCard: { marginLeft: 12, transform: [{ rotate: '-1.5deg' }] },
}));
