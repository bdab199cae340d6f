import type { ReactNode } from 'react';
import type { ProModule } from '../paywallRoute';

export function LockedModule(_props: { module: ProModule }): ReactNode {
  return null;
}
