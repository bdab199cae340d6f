import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <Text variant="caption" color="secondary" align="center">
        {t('auth.privacyNotice')}
      </Text>
      <Row wrap gap={20} justify="center">
        <TextLink label={t('legal.privacy.title')} onPress={() => router.navigate('/privacy')} />
        <TextLink label={t('legal.terms.title')} onPress={() => router.navigate('/terms')} />
      </Row>
    </Column>
  );
}
