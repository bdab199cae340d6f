import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { useTheme } from '@/theme/useTheme';

const ICON_SIZE = 34;

interface SettingsSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactNode {
  return (
    <Column gap={8}>
      {title !== undefined && <SectionHeader title={title} />}
      <ListCard>{children}</ListCard>
      {footnote !== undefined && (
        <Text variant="caption" color="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

interface SettingsRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  /** The current value, shown at the far end. */
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?: PressHandler;
}

export function SettingsRow({
  icon,
  title,
  caption,
  value,
  isDestructive,
  isBusy,
  onPress,
}: SettingsRowProps): ReactNode {
  const { colors } = useTheme();
  const valueText = value !== undefined && (
    <Text variant="caption" color="secondary" align="right" style={styles.value}>
      {value}
    </Text>
  );
  return (
    <ListRow
      title={title}
      titleColor={isDestructive ? 'red' : 'text'}
      caption={caption}
      label={[title, caption, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      leading={<IconTile icon={icon} tone={isDestructive ? 'red' : 'slate'} size={ICON_SIZE} />}
      trailing={isBusy ? <ActivityIndicator color={colors.secondary} /> : valueText}
      hasChevron={onPress !== undefined && !isBusy}
      onPress={onPress}
    />
  );
}

interface SettingsSwitchRowProps extends Pick<SettingsRowProps, 'icon' | 'title'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SettingsSwitchRow({ icon, title, ...switchProps }: SettingsSwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      leading={<IconTile icon={icon} size={ICON_SIZE} />}
      actions={<Switch label={title} {...switchProps} />}
    />
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4 },
  value: { maxWidth: '35%' },
});
