import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { goBack } from '@/utils/navigation';
import { Button } from './Button';
import { Header } from './Header';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={16} justify="center" style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Column gap={8}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap={4}>{children}</Column>
    </Column>
  );
}

/** For a search or filter that matches nothing. It is compact, so it fits above the keyboard. */
export function NoResults({
  title,
  message,
  icon = 'search',
  children,
}: Partial<EmptyStateProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8} align="center" style={styles.noResults}>
      <IconTile icon={icon} size={56} />
      <Text role="heading" variant="heading" align="center">
        {title ?? t('common.noResultsTitle')}
      </Text>
      <Text color="secondary" align="center">
        {message ?? t('common.noResultsMessage')}
      </Text>
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: PressHandler;
  isRetrying?: boolean;
  children?: ReactNode;
}

export function ErrorState({ message, onRetry, isRetrying, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline" tone="amber" title={t('common.errorTitle')} message={message}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} isBusy={isRetrying} />
      {children}
    </EmptyState>
  );
}

/** The whole screen for a stale link, or for a record that was deleted elsewhere. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <EmptyState icon="help" tone="slate" title={title} message={t('common.missingRecordMessage')}>
        <Button label={t('common.goBack')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: 4, paddingVertical: 24 },
  noResults: { padding: 28 },
});
