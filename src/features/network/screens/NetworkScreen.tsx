import type { ReactNode } from 'react';

export function NetworkScreen(): ReactNode {
  return null;
}
