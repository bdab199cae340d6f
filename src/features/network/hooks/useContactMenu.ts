import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openMenu, type MenuItem } from '@/components/sheets/openMenu';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useCollection } from '@/sync/hooks';
import type { Contact } from '@domain/records';
import { filterByField } from '@domain/recordSet';
import { useReminderActions } from './useReminderActions';

/** Returns the function that opens the contact's menu. */
export function useContactMenu(contact: Contact, onDelete: () => Promise<void>): () => Promise<void> {
  const { t } = useTranslation();
  const requirePipeline = useProGuard('pipeline');
  const requireBuyers = useProGuard('buyers');
  const buyers = useCollection('buyers');
  const { toggleReminders } = useReminderActions(contact);

  const propertyItem: MenuItem = {
    label: t('network.detail.addProperty'),
    icon: 'home',
    tone: 'violet',
    onSelect: requirePipeline(() => router.navigate(`/properties/new?sellerId=${contact.id}`)),
  };
  const buyerItem: MenuItem = {
    label: t('network.detail.addBuyer'),
    icon: 'key',
    tone: 'emerald',
    onSelect: requireBuyers(() => router.navigate(`/buyers/new?contactId=${contact.id}`)),
  };
  const remindersItem: MenuItem = {
    label: t(contact.remindersPaused ? 'network.reminders.resume' : 'network.reminders.pause'),
    icon: contact.remindersPaused ? 'play' : 'pause',
    tone: 'amber',
    onSelect: toggleReminders,
  };
  const deleteItem: MenuItem = {
    label: t('network.detail.delete'),
    icon: 'trash',
    isDestructive: true,
    onSelect: onDelete,
  };

  return function openContactMenu() {
    const items = [propertyItem];
    if (filterByField(buyers, 'contactId', contact.id).length === 0) items.push(buyerItem);
    if (contact.consentStatus !== 'refused') items.push(remindersItem);
    return openMenu({ title: contact.name, items: [...items, deleteItem] });
  };
}
