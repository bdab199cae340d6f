import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useToday } from '@/utils/clock';
import { useOpenSuggestion } from '../hooks/useOpenSuggestion';
import { findScreenLink } from '../screenLinks';
import type { Suggestion } from '../suggestions';
import { getSuggestionReason, getSuggestionTitle } from '../suggestionTexts';
import { AVATAR_SIZE, CoachRow } from './CoachRow';
import { SuggestionAvatar } from './SuggestionAvatar';

/** A suggestion about a contact opens its sheet. Any other opens its screen, and has a button for the sheet. */
export function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openSuggestion = useOpenSuggestion();
  const link = findScreenLink(suggestion.task.title);
  const title = getSuggestionTitle(suggestion);
  return (
    <CoachRow
      leading={<SuggestionAvatar suggestion={suggestion} size={AVATAR_SIZE} />}
      title={title}
      caption={getSuggestionReason(suggestion, today)}
      onPress={() => (link ? router.navigate(link.route) : openSuggestion(suggestion))}
      action={
        link && (
          <IconButton
            variant="text"
            shape="round"
            icon="ellipsis-horizontal"
            label={t('coach.actions.optionsLabel', { title })}
            onPress={() => openSuggestion(suggestion)}
          />
        )
      }
    />
  );
}
