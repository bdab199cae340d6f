import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { Text } from '@/components/Text';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { RADII, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import type { Contact } from '@domain/records';
import { findScreenLink } from '../screenLinks';
import type { Suggestion } from '../suggestions';
import { composeSuggestionMessage, getSuggestionReason, getSuggestionTitle } from '../suggestionTexts';
import { SuggestionAvatar } from './SuggestionAvatar';

export type SuggestionAction =
  | { type: 'complete' | 'snooze' | 'dismiss' }
  | { type: 'send'; contact: Contact; text: string }
  | { type: 'draft' | 'addPhoneNumber'; contact: Contact }
  | { type: 'navigate'; route: string };

interface SuggestionSheetProps {
  suggestion: Suggestion;
  onSelect: (action: SuggestionAction) => void;
}

interface SuggestedMessageProps extends Pick<SuggestionSheetProps, 'onSelect'> {
  contact: Contact;
  text: string;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

function SuggestedMessage({ contact, text, onSelect }: SuggestedMessageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPhone = contact.phoneE164 !== null;
  return (
    <>
      <Column style={styles.message}>
        <Row gap={8}>
          <Text variant="label" color="secondary" flex={1} style={styles.messageText}>
            {t('coach.suggestedMessage')}
          </Text>
          <Button
            variant="text"
            size="small"
            icon="sparkles"
            label={t('coach.actions.draft')}
            onPress={() => onSelect({ type: 'draft', contact })}
          />
        </Row>
        <Text style={styles.messageText}>{text}</Text>
      </Column>
      <Button
        icon="logo-whatsapp"
        label={t('coach.actions.whatsApp')}
        disabled={!hasPhone}
        onPress={() => onSelect({ type: 'send', contact, text })}
      />
      {!hasPhone && (
        <Button
          variant="soft"
          icon="call-outline"
          label={t('tasks.unavailable.missingPhone')}
          onPress={() => onSelect({ type: 'addPhoneNumber', contact })}
        />
      )}
    </>
  );
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().tile}>
      <Icon name={icon} size={22} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function RecordLinks({ suggestion: { contact, property }, onSelect }: SuggestionSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!contact) return null;
  return (
    <Row justify="center" wrap gap={8}>
      <Button
        variant="text"
        size="small"
        icon="person-outline"
        label={t('coach.actions.openContact')}
        onPress={() => onSelect({ type: 'navigate', route: `/contacts/${contact.id}` })}
      />
      {property && (
        <Button
          variant="text"
          size="small"
          icon="home-outline"
          label={t('coach.actions.openProperty')}
          onPress={() => onSelect({ type: 'navigate', route: `/properties/${property.id}` })}
        />
      )}
    </Row>
  );
}

export function SuggestionSheet({ suggestion, onSelect }: SuggestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { task, contact } = suggestion;
  const link = findScreenLink(task.title);
  return (
    <>
      <SheetHeader
        title={getSuggestionTitle(suggestion)}
        subtitle={getSuggestionReason(suggestion, today)}
        leading={<SuggestionAvatar suggestion={suggestion} size={52} />}
      />
      <Text>{t(`${task.title}.advice`)}</Text>
      <Column gap={12}>
        {contact && (
          <SuggestedMessage
            contact={contact}
            text={composeSuggestionMessage(suggestion, contact, today)}
            onSelect={onSelect}
          />
        )}
        {link && (
          <Button
            label={t(`${link.title}.action`)}
            onPress={() => onSelect({ type: 'navigate', route: link.route })}
          />
        )}
        <Row gap={8} align="stretch">
          <ActionTile
            icon="checkmark"
            label={t('tasks.done')}
            onPress={() => onSelect({ type: 'complete' })}
          />
          <ActionTile
            icon="alarm-outline"
            label={t('tasks.snooze')}
            onPress={() => onSelect({ type: 'snooze' })}
          />
          <ActionTile
            icon="close"
            label={t('coach.actions.dismiss')}
            onPress={() => onSelect({ type: 'dismiss' })}
          />
        </Row>
        <RecordLinks suggestion={suggestion} onSelect={onSelect} />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: {
    paddingTop: 4,
    paddingBottom: SPACING.rowPadding,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  messageText: { paddingHorizontal: SPACING.rowPadding },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
