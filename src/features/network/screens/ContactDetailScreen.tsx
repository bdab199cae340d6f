import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Divider } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { MissingRecordScreen } from '@/components/States';
import { ContactBuyerSection } from '@/features/buyers/components/ContactBuyerSection';
import { sortContactsByName } from '@/features/contacts/contactSearch';
import { ContactPipelineSection } from '@/features/pipeline/components/ContactPipelineSection';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useCollection } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';
import type { Contact } from '@domain/records';
import { filterByField } from '@domain/recordSet';
import { AboutSection } from '../components/detail/AboutSection';
import { CadenceSummary } from '../components/detail/CadenceSummary';
import { ContactHeader } from '../components/detail/ContactHeader';
import { ContactIdentity } from '../components/detail/ContactIdentity';
import { ContactNotes } from '../components/detail/ContactNotes';
import { HistorySection } from '../components/detail/HistorySection';
import { IntroductionsSection } from '../components/detail/IntroductionsSection';
import { OutreachActions } from '../components/detail/OutreachActions';
import { PausedBanner } from '../components/detail/PausedBanner';
import { LogTouchButton } from '../components/touches/LogTouchButton';
import { useDeleteContacts } from '../hooks/useDeleteContacts';
import { useRouteContact } from '../hooks/useRouteContact';

interface ContactDetailProps {
  contact: Contact;
  onDelete: () => Promise<void>;
}

function ContactDetail({ contact, onDelete }: ContactDetailProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contacts = useCollection('contacts');
  const introducedContacts = useMemo(
    () => sortContactsByName(filterByField(contacts, 'referrerContactId', contact.id)),
    [contacts, contact.id],
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Screen
      isScrollable={false}
      header={<ContactHeader contact={contact} scrollOffset={scrollOffset} onDelete={onDelete} />}
      footer={<LogTouchButton contact={contact} />}
    >
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + 32 }]}
      >
        <ContactIdentity contact={contact} introductionCount={introducedContacts.length} />
        <OutreachActions contact={contact} />
        <OfflineBanner />
        <PausedBanner contact={contact} />
        <Card>
          <CadenceSummary contact={contact} />
          <Divider />
          <ContactNotes contact={contact} />
        </Card>
        <ContactPipelineSection contactId={contact.id} />
        <ContactBuyerSection contactId={contact.id} />
        <HistorySection contactId={contact.id} />
        <AboutSection contact={contact} />
        <IntroductionsSection contacts={introducedContacts} />
      </Animated.ScrollView>
    </Screen>
  );
}

export function ContactDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const deleteContacts = useDeleteContacts();
  // Stays on screen during the closing transition, instead of the missing-record state.
  const [deletedContact, setDeletedContact] = useState<Contact | null>(null);
  const contact = useRouteContact() ?? deletedContact;
  if (!contact) return <MissingRecordScreen title={t('network.detail.missingTitle')} />;

  const deleteContact = async (): Promise<void> => {
    setDeletedContact(contact);
    if (await deleteContacts([contact])) goBack();
    else setDeletedContact(null);
  };

  return <ContactDetail contact={contact} onDelete={deleteContact} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
