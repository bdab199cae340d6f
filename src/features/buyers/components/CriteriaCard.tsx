import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import type { BuyerCriteria } from '@domain/records';
import { describeBudget } from '../buyerTexts';

function CriterionRow({ label, value }: { label: string; value: string | number | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible wrap style={styles.row}>
      <Text color="secondary">{label}</Text>
      <Text
        style={styles.value}
        align="right"
        variant={value === null ? 'body' : 'bodyStrong'}
        color={value === null ? 'secondary' : 'text'}
      >
        {value ?? t('buyers.detail.notSet')}
      </Text>
    </Row>
  );
}

export function CriteriaCard({ criteria }: { criteria: BuyerCriteria }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { city, type, roomsMin, financing, urgency } = criteria;
  const budget = describeBudget(criteria, formatMoney);
  return (
    <Card gap={10}>
      <CriterionRow label={t('buyers.detail.budget')} value={budget && capitalizeFirstLetter(budget)} />
      <CriterionRow label={t('buyers.form.city')} value={city} />
      <CriterionRow label={t('buyers.form.type')} value={type && t(`terms.propertyType.${type}`)} />
      <CriterionRow label={t('buyers.form.roomsMin')} value={roomsMin} />
      <CriterionRow
        label={t('buyers.form.financing')}
        value={financing && t(`buyers.financing.${financing}`)}
      />
      <CriterionRow label={t('buyers.form.urgency')} value={urgency && t(`buyers.urgency.${urgency}`)} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 16 }, value: { flexGrow: 1, maxWidth: '100%' } });
