import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { BUTTON_CONTENT_COLORS, getButtonSurfaceStyle } from '@/components/buttonColors';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { getUnavailableReason, type OutreachChannel } from '@/features/tasks/outreach';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { Contact } from '@domain/records';
import { openContactEditor } from '../../contactRoutes';

interface ActionState {
  /** Disables the action. */
  unavailableReason: ReturnType<typeof getUnavailableReason>;
  onPress: PressHandler;
}

interface ActionTileProps extends ActionState {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
}

function ActionTile({ label, icon, isPrimary, unavailableReason, onPress }: ActionTileProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDisabled = unavailableReason !== null;
  const variant = isPrimary && !isDisabled ? 'primary' : 'secondary';
  const color = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      accessibilityHint={isDisabled ? t(`tasks.unavailable.${unavailableReason}`) : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, getButtonSurfaceStyle(theme, variant, isDisabled)]}
    >
      <Icon name={icon} size={22} color={variant === 'secondary' && !isDisabled ? 'primary' : color} />
      <Text variant="badge" color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

function UnavailableReasons({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  if (contact.consentStatus === 'refused')
    return <Banner icon="hand-left-outline" tone="red" message={t('tasks.unavailable.refused')} />;
  if (contact.phoneE164 !== null && contact.email !== null) return null;
  return (
    <Row wrap justify="center" style={styles.reasons}>
      {contact.phoneE164 === null && (
        <TextLink
          label={t('tasks.unavailable.missingPhone')}
          onPress={() => openContactEditor(contact.id, 'phoneE164')}
        />
      )}
      {contact.email === null && (
        <TextLink
          label={t('tasks.unavailable.missingEmail')}
          onPress={() => openContactEditor(contact.id, 'email')}
        />
      )}
    </Row>
  );
}

export function OutreachActions({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const startOutreach = useStartOutreach();
  const openDraft = useOpenDraft();

  function getActionState(channel: OutreachChannel): ActionState {
    return {
      unavailableReason: getUnavailableReason(contact, channel),
      onPress: () => startOutreach({ contact, channel }),
    };
  }

  return (
    <>
      <Row gap={8} align="stretch">
        <ActionTile
          isPrimary
          icon="logo-whatsapp"
          label={t('terms.channel.whatsapp')}
          {...getActionState('whatsapp')}
        />
        <ActionTile icon="call-outline" label={t('network.detail.call')} {...getActionState('call')} />
        <ActionTile icon="mail-outline" label={t('terms.channel.email')} {...getActionState('email')} />
        <ActionTile
          icon="sparkles-outline"
          label={t('network.detail.draft')}
          unavailableReason={contact.consentStatus === 'refused' ? 'refused' : null}
          onPress={() => openDraft({ contact })}
        />
      </Row>
      <UnavailableReasons contact={contact} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 64,
    paddingHorizontal: 3,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  reasons: { columnGap: 20, rowGap: 16, paddingVertical: 2 },
});
