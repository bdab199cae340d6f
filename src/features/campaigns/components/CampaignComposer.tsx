import type { ReactNode } from 'react';
import type { InitialDraft } from '../campaignForm';
import { useAudience } from '../hooks/useAudience';
import { useComposer } from '../hooks/useComposer';
import { AudienceStep } from './AudienceStep';
import { MessageStep } from './MessageStep';
import { PreviewStep } from './PreviewStep';

export function CampaignComposer({ initialDraft }: { initialDraft: InitialDraft }): ReactNode {
  const composer = useComposer(initialDraft);
  const audience = useAudience(composer.content.segment);
  if (composer.step === 'audience') return <AudienceStep composer={composer} audience={audience} />;
  if (composer.step === 'message') return <MessageStep composer={composer} />;
  return <PreviewStep composer={composer} audience={audience} />;
}
