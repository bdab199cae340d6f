import type { ReactNode } from 'react';

export function ContactPipelineSection(_props: { contactId: string }): ReactNode {
  return null;
}
