import { t } from 'i18next';
import { getFormatters } from '@/i18n/formatters';
import type { ScoredMatch } from '@domain/matches';

export interface CriterionLabel {
  status: 'met' | 'missed' | 'blank';
  label: string;
}

function getBudgetLabel({ buyer, property, results }: ScoredMatch): CriterionLabel {
  const { formatCompactMoney } = getFormatters();
  if (buyer.budgetMax === null) return { status: 'blank', label: t('buyers.matches.blank.budget') };
  if (results.budgetFit === 'within') return { status: 'met', label: t('buyers.matches.budgetMet') };
  const label =
    results.budgetFit === 'under' && buyer.budgetMin !== null
      ? t('buyers.matches.budgetUnder', { amount: formatCompactMoney(buyer.budgetMin - property.price) })
      : t('buyers.matches.budgetOver', { amount: formatCompactMoney(property.price - buyer.budgetMax) });
  return { status: 'missed', label };
}

function getCityLabel({ buyer, property, results }: ScoredMatch): CriterionLabel {
  if (buyer.city === null) return { status: 'blank', label: t('buyers.matches.blank.city') };
  if (results.isCityMet) return { status: 'met', label: property.city };
  return { status: 'missed', label: t('buyers.matches.cityMissed', { city: property.city }) };
}

function getTypeLabel({ buyer, results }: ScoredMatch): CriterionLabel {
  if (buyer.type === null) return { status: 'blank', label: t('buyers.matches.blank.type') };
  if (results.isTypeMet) return { status: 'met', label: t(`terms.propertyType.${buyer.type}`) };
  return { status: 'missed', label: t(`buyers.matches.typeMissed.${buyer.type}`) };
}

function getRoomsLabel({ buyer, property, results }: ScoredMatch): CriterionLabel {
  if (buyer.roomsMin === null) return { status: 'blank', label: t('buyers.matches.blank.rooms') };
  if (results.isRoomsMet) return { status: 'met', label: t('units.rooms', { count: property.rooms }) };
  return { status: 'missed', label: t('buyers.matches.roomsMissed', { count: property.rooms }) };
}

export function getCriterionLabels(match: ScoredMatch): CriterionLabel[] {
  return [getBudgetLabel(match), getCityLabel(match), getTypeLabel(match), getRoomsLabel(match)];
}
