import type { ReactNode } from 'react';

export function BuyersScreen(): ReactNode {
  return null;
}
