import type { ReactNode } from 'react';

export function ContactBuyerSection(_props: { contactId: string }): ReactNode {
  return null;
}
