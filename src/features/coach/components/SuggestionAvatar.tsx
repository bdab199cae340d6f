import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { findScreenLink } from '../screenLinks';
import type { Suggestion } from '../suggestions';

export function SuggestionAvatar({ suggestion, size }: { suggestion: Suggestion; size: number }): ReactNode {
  if (suggestion.contact) return <ContactAvatar contact={suggestion.contact} size={size} />;
  const link = findScreenLink(suggestion.task.title);
  return link && <IconTile icon={link.icon} tone={link.tone} size={size} shape="round" />;
}
