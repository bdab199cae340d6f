import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import type { PropertyType, Stage } from '@domain/records';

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
