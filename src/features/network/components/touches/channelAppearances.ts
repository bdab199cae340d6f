import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import type { Channel } from '@domain/records';

export const CHANNEL_APPEARANCES: Record<Channel, { icon: IconName; tone: Tone }> = {
  whatsapp: { icon: 'logo-whatsapp', tone: 'emerald' },
  call: { icon: 'call', tone: 'sky' },
  email: { icon: 'mail', tone: 'violet' },
  meeting: { icon: 'cafe', tone: 'amber' },
  other: { icon: 'chatbubble-ellipses', tone: 'slate' },
};
