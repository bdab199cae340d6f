import type { ColorName, Tone } from '@/theme/colors';
import type { FinancingStatus, Urgency } from '@domain/records';

type ScoreLevel = 'high' | 'mid' | 'low';

const MIN_HIGH_SCORE = 70;
const MIN_MID_SCORE = 40;

export const SCORE_LEVEL_COLORS: Record<ScoreLevel, ColorName> = {
  high: 'accent',
  mid: 'warning',
  low: 'outline',
};
export const FINANCING_TONES: Record<FinancingStatus, Tone> = {
  cash: 'emerald',
  preapproved: 'sky',
  none: 'slate',
};
export const URGENCY_TONES: Record<Urgency, Tone> = { high: 'orange', mid: 'slate', low: 'slate' };

export function getScoreLevel(score: number): ScoreLevel {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_MID_SCORE ? 'mid' : 'low';
}
