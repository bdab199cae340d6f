import type { ReactNode } from 'react';

export function MatchingBuyersSection(_props: { propertyId: string }): ReactNode {
  return null;
}
