import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import type { CalendarDate } from '@domain/dates';
import type { PropertyType, Stage } from '@domain/records';
import type { PostSaleStepTitle } from '@domain/sequences';

export const STAGE_TONES: Record<Stage, Tone> = {
  prospect: 'amber',
  valuation: 'sky',
  mandate: 'violet',
  offer: 'orange',
  agreement: 'indigo',
  sold: 'emerald',
  lost: 'red',
};

export const PROPERTY_TYPE_ICONS: Record<PropertyType, IconName> = {
  flat: 'business',
  house: 'home',
  land: 'leaf',
  other: 'storefront',
};

export const STAGE_ICONS: Record<Stage, IconName> = {
  prospect: 'flame',
  valuation: 'calculator',
  mandate: 'document-text',
  offer: 'pricetag',
  agreement: 'create',
  sold: 'key',
  lost: 'close-circle',
};

export const POST_SALE_STEP_ICONS: Record<PostSaleStepTitle, { icon: IconName; tone: Tone }> = {
  'postsale.satisfaction': { icon: 'happy', tone: 'emerald' },
  'postsale.referral': { icon: 'people', tone: 'violet' },
  'postsale.anniversary': { icon: 'gift', tone: 'rose' },
};

/** Returns undefined for a date that is not due yet. */
export function getDueTone(dueAt: CalendarDate, today: CalendarDate): Tone | undefined {
  if (dueAt > today) return undefined;
  return dueAt < today ? 'red' : 'amber';
}
