import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InputFrame } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { LIMITS } from '@domain/limits';
import type { DraftText } from '../hooks/useDraftText';

/** Fits most drafts, so that the sheet keeps its height from one version to the next. */
const MIN_HEIGHT = 192;

export function DraftField({ draft }: { draft: DraftText }): ReactNode {
  const { t } = useTranslation();
  if (draft.isLoading) {
    return (
      <InputFrame hasError={false}>
        <Column
          accessible
          role="progressbar"
          aria-label={t('drafts.loading')}
          flex={1}
          gap={10}
          style={styles.skeleton}
        >
          <Skeleton />
          <Skeleton width="92%" />
          <Skeleton width="96%" />
          <Skeleton width="55%" />
        </Column>
      </InputFrame>
    );
  }
  return (
    <TextField
      isLabelHidden
      kind="notes"
      label={t('drafts.message')}
      placeholder={t('drafts.placeholder')}
      maxLength={LIMITS.notesLength}
      value={draft.text}
      onChangeText={draft.setText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_HEIGHT },
  skeleton: { minHeight: MIN_HEIGHT, paddingVertical: 16 },
});
