import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { RADII, SIZES } from '@/theme/tokens';
import {
  AddressBookError,
  EmptyAddressBook,
  NoSharedEntries,
  PermissionDenied,
  PermissionExplanation,
} from '../components/AccessStates';
import { ImportFlow } from '../components/ImportFlow';
import { useAddressBook } from '../hooks/useAddressBook';

function CandidateListSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={SIZES.input} borderRadius={RADII.iconButton} />
      <Skeleton width="45%" height={16} />
      <Skeleton height={SIZES.chip} borderRadius={RADII.round} />
      <SkeletonList rowCount={7} />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { permission, candidates, hasError, requestPermission, extendLimitedAccess, reloadAddressBook } =
    useAddressBook();
  const isAccessLimited = permission === 'limited';

  function renderState(): ReactNode {
    if (hasError) return <AddressBookError onRetry={reloadAddressBook} />;
    if (permission === 'undetermined') return <PermissionExplanation onRequest={requestPermission} />;
    if (permission === 'denied' || permission === 'blocked')
      return <PermissionDenied canRequestAgain={permission === 'denied'} onRequest={requestPermission} />;
    if (candidates === undefined) return <CandidateListSkeleton />;
    return isAccessLimited ? <NoSharedEntries onExtendAccess={extendLimitedAccess} /> : <EmptyAddressBook />;
  }

  if (candidates !== undefined && candidates.length > 0) {
    return (
      <ImportFlow
        candidates={candidates}
        isAccessLimited={isAccessLimited}
        onExtendAccess={extendLimitedAccess}
      />
    );
  }
  return (
    <Screen header={<Header variant="close" title={t('contactImport.title')} />}>{renderState()}</Screen>
  );
}
