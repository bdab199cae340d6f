import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import type { Segment } from '@domain/records';

export const SEGMENT_TONES: Record<Segment, Tone> = {
  close: 'rose',
  client: 'emerald',
  partner: 'violet',
  prospect: 'amber',
  wider: 'sky',
  team: 'indigo',
  recruitment: 'orange',
};

export const SEGMENT_ICONS: Record<Segment, IconName> = {
  close: 'heart',
  client: 'key',
  partner: 'briefcase',
  prospect: 'flame',
  wider: 'globe',
  team: 'people',
  recruitment: 'person-add',
};
