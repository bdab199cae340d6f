import type { Profile, Segment } from '../../src/domain/records.ts';
import type { AccountBuilder } from './AccountBuilder.ts';
import { addBuyer } from './buyers.ts';
import { addContact, HISTORY_DAYS, snoozeDueContacts } from './contacts.ts';
import { BUYERS } from './data/buyers.ts';
import { BIRTHDAY_CONTACT, DUE_CONTACTS, NETWORK_CONTACTS, SELLERS } from './data/contacts.ts';
import { LEADS } from './data/leads.ts';
import { PROPERTIES } from './data/properties.ts';
import { fillSegments } from './generatedContacts.ts';
import { addLead } from './leads.ts';
import { addProperty } from './properties.ts';

export interface AccountSeed {
  subject: string;
  displayName: string;
  referralCode: string;
  createdDaysAgo: number;
  /** `remainingDays` is negative for a subscription that has expired. */
  subscription?: { plan: 'pro' | 'unlimited'; remainingDays: number };
  profile?: Partial<Pick<Profile, 'emailSignature' | 'aiUsesMonth' | 'emailsMonth' | 'yearlyTarget'>>;
}

export interface InviteeSeed extends AccountSeed {
  convertedDaysAgo?: number;
}

export interface LoginSeed extends AccountSeed {
  segmentSizes: Record<Segment, number>;
  hasProRecords: boolean;
  hasCampaigns?: boolean;
  invitees?: InviteeSeed[];
}

export const INVITEES: InviteeSeed[] = [
  {
    subject: 'invitee-julien',
    displayName: 'Julien Morel',
    referralCode: 'J4MR8WZC',
    createdDaysAgo: 33,
    convertedDaysAgo: 4,
    subscription: { plan: 'pro', remainingDays: 27 },
  },
  {
    subject: 'invitee-sarah',
    displayName: 'Sarah Cohen',
    referralCode: 'S9CH3NVB',
    createdDaysAgo: 55,
    convertedDaysAgo: 27,
    subscription: { plan: 'pro', remainingDays: 340 },
  },
  { subject: 'invitee-romain', displayName: 'Romain Tissier', referralCode: 'R6TS2GYE', createdDaysAgo: 11 },
];

/** In the order of the test-login list. */
export const LOGINS: LoginSeed[] = [
  {
    subject: 'established',
    displayName: 'Camille Aubert',
    referralCode: 'K7QM4XPD',
    createdDaysAgo: HISTORY_DAYS,
    subscription: { plan: 'pro', remainingDays: 214 },
    profile: { emailSignature: 'Independent agent, Lyon', aiUsesMonth: 12, emailsMonth: 120 },
    segmentSizes: { close: 18, client: 64, partner: 22, prospect: 42, wider: 91, team: 6, recruitment: 5 },
    hasProRecords: true,
    hasCampaigns: true,
    invitees: INVITEES,
  },
  {
    subject: 'free',
    displayName: 'Lucas Bernard',
    referralCode: 'F3RB7HNA',
    createdDaysAgo: HISTORY_DAYS,
    segmentSizes: { close: 10, client: 18, partner: 8, prospect: 5, wider: 28, team: 3, recruitment: 2 },
    hasProRecords: false,
  },
  {
    subject: 'downgraded',
    displayName: 'Marion Lefort',
    referralCode: 'D8WG5KTU',
    createdDaysAgo: HISTORY_DAYS,
    subscription: { plan: 'pro', remainingDays: -1 },
    segmentSizes: { close: 8, client: 22, partner: 8, prospect: 40, wider: 27, team: 3, recruitment: 2 },
    hasProRecords: true,
  },
  {
    subject: 'unlimited',
    displayName: 'Alexis Durand',
    referralCode: 'U2NX9MQF',
    createdDaysAgo: HISTORY_DAYS,
    subscription: { plan: 'unlimited', remainingDays: 300 },
    profile: {
      emailSignature: 'Property adviser, Greater Lyon',
      aiUsesMonth: 140,
      emailsMonth: 860,
      yearlyTarget: 90_000,
    },
    segmentSizes: { close: 10, client: 36, partner: 12, prospect: 41, wider: 33, team: 5, recruitment: 3 },
    hasProRecords: true,
  },
];

function addProRecords(builder: AccountBuilder): void {
  for (const seller of SELLERS) addContact(builder, seller);
  for (const property of PROPERTIES) addProperty(builder, property);
  for (const lead of LEADS) addLead(builder, lead);
  for (const buyer of BUYERS) addBuyer(builder, buyer);
}

export function addLoginRecords(builder: AccountBuilder, login: LoginSeed): void {
  for (const contact of [...DUE_CONTACTS, ...NETWORK_CONTACTS]) addContact(builder, contact);
  addContact(builder, { ...BIRTHDAY_CONTACT, birthday: builder.today.slice(5) });
  if (login.hasProRecords) addProRecords(builder);
  fillSegments(builder, login.segmentSizes);
  snoozeDueContacts(
    builder,
    DUE_CONTACTS.map(({ name }) => name),
  );
}
