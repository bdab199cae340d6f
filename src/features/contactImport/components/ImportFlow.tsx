import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import type { PressHandler } from '@/components/Touchable';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useContactImport } from '../hooks/useContactImport';
import { useImportSelection, type ImportSelection } from '../hooks/useImportSelection';
import type { ImportCandidate } from '../importCandidates';
import { CandidateList } from './CandidateList';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

function FooterHint({
  candidates,
  selection,
}: {
  candidates: readonly ImportCandidate[];
  selection: ImportSelection;
}): ReactNode {
  const { t } = useTranslation();
  const { remainingCount, getStatus } = selection;
  const hasNewCandidates = candidates.some((candidate) => getStatus(candidate) !== 'duplicate');

  if (remainingCount === null || !hasNewCandidates) {
    return (
      <Text variant="caption" color="secondary" align="center">
        {t(hasNewCandidates ? 'contactImport.distributionHint' : 'contactImport.allDuplicates')}
      </Text>
    );
  }
  return (
    <Row wrap gap={8} justify="center">
      <Text aria-live="polite" variant="caption" color={remainingCount === 0 ? 'amber' : 'secondary'}>
        {remainingCount === 0
          ? t('contactImport.limitReached')
          : t('contactImport.remaining', { count: remainingCount })}
      </Text>
      <TextLink label={t('contactImport.upgrade')} onPress={() => openPaywall('contactLimit')} />
    </Row>
  );
}

interface ImportFlowProps {
  candidates: readonly ImportCandidate[];
  isAccessLimited: boolean;
  onExtendAccess: PressHandler;
}

/** The selection, then the progress, then the result. */
export function ImportFlow({ candidates, isAccessLimited, onExtendAccess }: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const selection = useImportSelection(candidates);
  const { state, importContacts } = useContactImport();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const selectedCount = selection.items.length;
  useDiscardGuard(state.status === 'selecting' && selectedCount > 0);

  if (state.status === 'saving')
    return <ImportProgress savedCount={state.savedCount} totalCount={state.totalCount} />;
  if (state.status === 'finished') return <ImportResult summary={state.summary} />;

  const subtitle = t(isAccessLimited ? 'contactImport.sharedCount' : 'contactImport.entryCount', {
    count: candidates.length,
  });
  const banner = isAccessLimited && (
    <Banner
      icon="eye-off-outline"
      tone="sky"
      message={t('contactImport.limited.message')}
      action={{ label: t('contactImport.limited.extend'), onPress: onExtendAccess }}
    />
  );
  // Above the keyboard, the footer would cover the search results on a small phone.
  const footer = !isKeyboardVisible && (
    <>
      <FooterHint candidates={candidates} selection={selection} />
      <Button
        label={
          selectedCount === 0
            ? t('contactImport.submitEmpty')
            : t('contactImport.submit', { count: selectedCount })
        }
        disabled={selectedCount === 0}
        onPress={() => importContacts(selection.items)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header variant="close" title={t('contactImport.title')} subtitle={subtitle} />}
      footer={footer}
    >
      <CandidateList candidates={candidates} selection={selection} banner={banner} />
    </Screen>
  );
}
