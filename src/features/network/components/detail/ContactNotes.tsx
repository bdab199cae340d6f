import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import type { Contact } from '@domain/records';
import { openContactEditor } from '../../contactRoutes';

const COLLAPSED_LINE_COUNT = 5;
/** More characters than fit in `COLLAPSED_LINE_COUNT` lines on a phone. */
const COLLAPSIBLE_LENGTH = 320;

export function ContactNotes({ contact: { id, notes } }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes === '')
    return <TextLink label={t('network.detail.addNotes')} onPress={() => openContactEditor(id, 'notes')} />;

  const isCollapsible = notes.length > COLLAPSIBLE_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <Column gap={6}>
      <Text
        variant="caption"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        selectable={!isCollapsible || isExpanded}
      >
        {notes}
      </Text>
      {isCollapsible && (
        <TextLink
          label={t(isExpanded ? 'network.detail.readLess' : 'network.detail.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
