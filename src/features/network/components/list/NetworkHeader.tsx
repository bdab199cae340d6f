import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { openMenu } from '@/components/sheets/openMenu';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import type { Contact } from '@domain/records';
import { countOverdueContacts, SORT_ORDERS, type SortOrder } from '../../contactList';

const SORT_ORDER_ICONS: Record<SortOrder, IconName> = { dueDate: 'alarm', name: 'text' };

interface NetworkHeaderProps {
  contacts: readonly Contact[];
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
  onStartSelection: () => void;
  onAddContact: () => void;
}

export function NetworkHeader({
  contacts,
  sortOrder,
  onSortOrderChange,
  onStartSelection,
  onAddContact,
}: NetworkHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const overdueCount = useMemo(() => countOverdueContacts(contacts, today), [contacts, today]);
  const count = contacts.length;
  const countTexts: string[] = [
    t('network.list.contactCount', { count, formattedCount: formatNumber(count) }),
  ];
  if (overdueCount > 0)
    countTexts.push(t('network.list.overdueCount', { formattedCount: formatNumber(overdueCount) }));

  function openOptions(): Promise<void> {
    return openMenu({
      title: t('network.list.options'),
      items: [
        ...SORT_ORDERS.map((order) => ({
          label: t(`network.list.sortOrder.${order}`),
          icon: SORT_ORDER_ICONS[order],
          isSelected: order === sortOrder,
          onSelect: () => onSortOrderChange(order),
        })),
        {
          label: t('network.selection.start'),
          caption: t('network.selection.startCaption'),
          icon: 'checkmark-done',
          tone: 'emerald',
          onSelect: onStartSelection,
        },
      ],
    });
  }

  return (
    <Header variant="tab" title={t('common.tabs.network')} subtitle={countTexts.join(' · ')}>
      {count > 0 && (
        <IconButton icon="swap-vertical" label={t('network.list.options')} onPress={openOptions} />
      )}
      <IconButton
        icon="download-outline"
        label={t('network.list.import')}
        onPress={() => router.navigate('/import')}
      />
      <IconButton icon="add" variant="primary" label={t('network.list.add')} onPress={onAddContact} />
    </Header>
  );
}
