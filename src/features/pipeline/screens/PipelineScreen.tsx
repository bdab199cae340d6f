import type { ReactNode } from 'react';

export function PipelineScreen(): ReactNode {
  return null;
}
