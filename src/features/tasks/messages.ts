import { t } from 'i18next';
import { getGreetingName } from '@domain/names';
import type { Contact } from '@domain/records';

/** In French, `friendly` says tu and `formal` says vous. */
export function getDefaultTone({ segment }: Pick<Contact, 'segment'>): 'friendly' | 'formal' {
  return segment === 'close' || segment === 'team' ? 'friendly' : 'formal';
}

/** Returns the opening of a message, such as `Hello Marie,`. */
export function composeGreeting(contact: Pick<Contact, 'name' | 'greetingName' | 'segment'>): string {
  const name = getGreetingName(contact);
  return name === null
    ? t('tasks.greeting.withoutName')
    : t(`tasks.greeting.${getDefaultTone(contact)}`, { name });
}

export function composeCheckInMessage(contact: Contact): string {
  return `${composeGreeting(contact)} ${t(`tasks.checkIn.${contact.segment}`)}`;
}
