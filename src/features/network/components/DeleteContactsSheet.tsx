import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { Text } from '@/components/Text';
import { useRecords } from '@/sync/hooks';
import type { Tone } from '@/theme/colors';
import type { Contact } from '@domain/records';
import { countDeletionEffects, DELETION_EFFECTS, type DeletionEffect } from '../contactDeletion';

const EFFECT_APPEARANCES: Record<DeletionEffect, { icon: IconName; tone: Tone }> = {
  touches: { icon: 'chatbubbles', tone: 'red' },
  tasks: { icon: 'alarm', tone: 'red' },
  leads: { icon: 'megaphone', tone: 'red' },
  buyers: { icon: 'key', tone: 'red' },
  properties: { icon: 'home', tone: 'slate' },
  introductions: { icon: 'people', tone: 'slate' },
};

interface DeleteContactsSheetProps {
  contacts: readonly Contact[];
  onClose: (isConfirmed: boolean) => void;
}

export function DeleteContactsSheet({ contacts, onClose }: DeleteContactsSheetProps): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const counts = useMemo(
    () => countDeletionEffects(records, new Set(contacts.map(({ id }) => id))),
    [records, contacts],
  );
  const effects = DELETION_EFFECTS.filter((effect) => counts[effect] > 0);
  const title =
    contacts.length === 1
      ? t('network.deletion.titleWithName', { name: contacts[0]?.name })
      : t('network.deletion.titleWithCount', { count: contacts.length });

  return (
    <>
      <SheetHeader title={title} subtitle={t('network.deletion.message')} />
      {effects.length > 0 && (
        <Card>
          {effects.map((effect) => (
            <Row key={effect} gap={12}>
              <IconTile {...EFFECT_APPEARANCES[effect]} size={32} />
              <Text flex={1}>{t(`network.deletion.effects.${effect}`, { count: counts[effect] })}</Text>
            </Row>
          ))}
        </Card>
      )}
      <Column gap={8}>
        <Button variant="danger" label={t('common.delete')} onPress={() => onClose(true)} />
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onClose(false)} />
      </Column>
    </>
  );
}
