import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import type { CampaignContent } from '../api/campaignsApi';
import { hasText, type InitialDraft } from '../campaignForm';
import { useAudience } from '../hooks/useAudience';
import { useComposer, type Composer } from '../hooks/useComposer';
import { AudienceStep } from './AudienceStep';
import { MessagePreview } from './MessagePreview';
import { MessageStep } from './MessageStep';
import { PreviewStep } from './PreviewStep';

function CurrentStep({ composer }: { composer: Composer }): ReactNode {
  const audience = useAudience(composer.content.segment);
  if (composer.step === 'audience') return <AudienceStep composer={composer} audience={audience} />;
  if (composer.step === 'message') return <MessageStep composer={composer} />;
  return <PreviewStep composer={composer} audience={audience} />;
}

function ReadOnlyDraft({ content }: { content: CampaignContent }): ReactNode {
  const { t } = useTranslation();
  if (!hasText(content))
    return (
      <Screen header={<Header title={t('campaigns.title')} />}>
        <LockedModule module="campaigns" />
      </Screen>
    );
  return (
    <Screen header={<Header title={t('campaigns.status.draft')} />}>
      <ReadOnlyBanner module="campaigns" />
      <MessagePreview content={content} />
    </Screen>
  );
}

/** The form stays mounted on every plan, so its text survives the end of a plan and a later purchase. */
export function CampaignComposer({ initialDraft }: { initialDraft: InitialDraft }): ReactNode {
  const composer = useComposer(initialDraft);
  return composer.isReadOnly ? (
    <ReadOnlyDraft content={composer.content} />
  ) : (
    <CurrentStep composer={composer} />
  );
}
