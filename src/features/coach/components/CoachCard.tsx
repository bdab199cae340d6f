import type { ReactNode } from 'react';

export function CoachCard(): ReactNode {
  return null;
}
