import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { getUnavailableReason } from '@/features/tasks/outreach';
import { createId } from '@/utils/ids';
import { hasMandate, type ScoredMatch } from '@domain/matches';
import { getShortName } from '@domain/names';
import type { Contact } from '@domain/records';
import { composeMatchMessage } from '../buyerTexts';

export function MatchActions({ match, contact }: { match: ScoredMatch; contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('buyers');
  const submitMutations = useSubmitMutations();
  const startOutreach = useStartOutreach();
  const openDraft = useOpenDraft();
  const { buyer, property } = match;
  const { title } = property;
  const name = getShortName(contact.name);
  const canSend = hasMandate(property.stage) && getUnavailableReason(contact, 'whatsapp') === null;

  function setDismissed(dismissed: boolean): Promise<boolean> {
    const input = { id: createId(), buyerId: buyer.id, propertyId: property.id, dismissed };
    return submitMutations([{ type: 'match.setDismissed', input }], {
      undoMessage: t(dismissed ? 'buyers.matches.dismissedToast' : 'buyers.matches.restoredToast'),
    });
  }

  function sendProperty(): Promise<void> {
    return startOutreach({ contact, channel: 'whatsapp', text: composeMatchMessage(contact, property) });
  }

  if (match.isDismissed)
    return (
      <Button
        size="small"
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('buyers.matches.restore')}
        accessibilityLabel={t('buyers.matches.restoreLabel', { title })}
        onPress={requirePro(() => setDismissed(false))}
      />
    );

  return (
    <Column gap={8}>
      <Row gap={8} align="stretch">
        <Button
          size="small"
          variant="secondary"
          label={t('buyers.matches.dismiss')}
          accessibilityLabel={t('buyers.matches.dismissLabel', { title })}
          onPress={requirePro(() => setDismissed(true))}
        />
        <Button
          size="small"
          variant={canSend ? 'soft' : 'neutral'}
          icon="logo-whatsapp"
          flex={1}
          label={t('buyers.matches.send', { name })}
          accessibilityLabel={t('buyers.matches.sendLabel', { name, title })}
          disabled={!canSend}
          onPress={requirePro(sendProperty)}
        />
        {canSend && (
          <IconButton
            shape="round"
            variant="neutral"
            icon="sparkles-outline"
            label={t('buyers.matches.draftLabel', { title })}
            onPress={() => openDraft({ contact, matchedProperty: property })}
          />
        )}
      </Row>
      {!hasMandate(property.stage) && (
        <Text variant="caption" color="secondary">
          {t('buyers.matches.needsMandate')}
        </Text>
      )}
    </Column>
  );
}
