import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import type { Contact } from '@domain/records';
import { SEGMENT_TONES } from '../appearance';

interface ContactAvatarProps {
  contact: Pick<Contact, 'name' | 'segment'>;
  size?: number;
}

export function ContactAvatar({ contact, size }: ContactAvatarProps): ReactNode {
  return <Avatar name={contact.name} tone={SEGMENT_TONES[contact.segment]} size={size} />;
}
