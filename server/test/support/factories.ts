// Shared by the server's and the app's tests.
import { randomUUID } from 'node:crypto';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import { createRecords, RecordsDraft } from '../../src/domain/recordSet.ts';

/** A Friday. */
export const TEST_DATE = '2027-01-08';
export const TEST_TIME = '2027-01-08T09:00:00.000Z';
export const TEST_OWNER_ID = '00000000-0000-4000-8000-000000000001';

export function createIds(count) {
  return Array.from({ length: count }, () => randomUUID());
}

export function createTestProfile(fields = {}) {
  return {
    id: TEST_OWNER_ID,
    email: 'camille@example.org',
    displayName: 'Camille Aubert',
    plan: 'pro',
    trialEndsAt: null,
    proUntil: '2100-01-01T00:00:00.000Z',
    unlimitedUntil: null,
    referralCode: 'K7QM4XPD',
    referredBy: null,
    yearlyTarget: 60_000,
    avgCommission: 5_000,
    mandateToSaleRate: 5_000,
    contactToMandateRate: 1_000,
    usageMonth: '2027-01',
    aiUsesMonth: 0,
    emailsMonth: 0,
    pushToken: null,
    timeZone: 'Europe/Paris',
    locale: 'en',
    countryCode: 'FR',
    emailSignature: null,
    onboardedAt: TEST_TIME,
    createdAt: TEST_TIME,
    ...fields,
  };
}

function createTestRecord(defaults, fields) {
  return { id: randomUUID(), ownerId: TEST_OWNER_ID, ...defaults, ...fields };
}

export function createTestContact(fields = {}) {
  return createTestRecord(
    {
      name: 'Marc Delorme',
      phoneE164: '+33639984127',
      email: null,
      segment: 'partner',
      cadenceDays: null,
      lastTouchAt: null,
      lastTouchDate: null,
      nextDueAt: TEST_DATE,
      notes: '',
      source: 'manual',
      referrerContactId: null,
      greetingName: null,
      birthday: null,
      remindersPaused: false,
      consentStatus: 'unknown',
      consentAt: null,
      createdAt: TEST_TIME,
    },
    fields,
  );
}

export function createTestTouch(fields = {}) {
  return createTestRecord(
    {
      contactId: randomUUID(),
      channel: 'call',
      note: '',
      at: TEST_TIME,
      localDate: TEST_DATE,
      taskKind: null,
    },
    fields,
  );
}

export function createTestProperty(fields = {}) {
  return createTestRecord(
    {
      sellerId: null,
      title: 'Rue Duguesclin',
      city: 'Lyon',
      type: 'flat',
      rooms: 3,
      price: 295_000,
      stage: 'mandate',
      nextFollowUpAt: '2027-01-22',
      stageChangedAt: TEST_TIME,
      stageHistory: [{ stage: fields.stage ?? 'mandate', date: TEST_DATE, mutationId: randomUUID() }],
      soldAt: null,
      commissionAmount: null,
    },
    fields,
  );
}

export function createTestTask(fields = {}) {
  return createTestRecord(
    {
      kind: 'postsale',
      contactId: null,
      sequenceId: null,
      propertyId: null,
      title: 'postsale.satisfaction',
      titleParams: {},
      scheduledAt: TEST_DATE,
      dueAt: TEST_DATE,
      status: 'open',
      completedAt: null,
    },
    fields,
  );
}

export function createTestBuyer(fields = {}) {
  return createTestRecord(
    {
      contactId: randomUUID(),
      budgetMin: 200_000,
      budgetMax: 300_000,
      city: 'Lyon',
      type: 'flat',
      roomsMin: 3,
      financing: 'preapproved',
      urgency: 'high',
      score: 80,
      archivedAt: null,
      createdAt: TEST_TIME,
    },
    fields,
  );
}

export function createTestRecords(lists = {}, profileFields = {}) {
  return createRecords(createTestProfile(profileFields), lists);
}

export function createTestMutation(type, input, metadata = {}) {
  return { id: randomUUID(), occurredAt: TEST_TIME, localDate: TEST_DATE, type, input, ...metadata };
}

export function createContactMutation(fields = {}) {
  return createTestMutation('contact.create', {
    id: randomUUID(),
    name: 'Marc Delorme',
    segment: 'partner',
    source: 'manual',
    nextDueAt: TEST_DATE,
    ...fields,
  });
}

/** Returns the records after `mutations`, and throws if one is rejected. */
export function applyTestMutations(records, mutations) {
  const draft = new RecordsDraft(records);
  for (const mutation of mutations) {
    const result = applyMutation(draft.records, mutation);
    if (!result.ok) throw new Error(`mutation rejected: type=${mutation.type}, code=${result.code}`);
    draft.applyChanges(result.changes);
  }
  return draft.records;
}
