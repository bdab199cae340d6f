import { randomUUID } from 'node:crypto';
import { createIds, createTestMutation, TEST_DATE } from './factories.ts';

const PROPERTY_DETAILS = { title: 'Rue Duguesclin', city: 'Lyon', type: 'flat', rooms: 3, price: 295_000 };

export function createTouchMutation({ localDate = TEST_DATE, ...fields }) {
  return createTestMutation('touch.create', {
    id: randomUUID(),
    channel: 'call',
    at: `${localDate}T09:00:00.000Z`,
    localDate,
    ...fields,
  });
}

export function createPropertyMutation(fields = {}) {
  return createTestMutation('property.create', {
    id: randomUUID(),
    sellerId: null,
    stage: 'agreement',
    ...PROPERTY_DETAILS,
    ...fields,
  });
}

export function createSaleMutation(fields) {
  return createTestMutation('property.markSold', {
    soldAt: TEST_DATE,
    commissionAmount: 5_000,
    sequenceId: randomUUID(),
    taskIds: createIds(3),
    ...fields,
  });
}

export function createLeadMutation(fields) {
  return createTestMutation('lead.create', {
    id: randomUUID(),
    listingText: '12 rue du Mail',
    listedPrice: 228_000,
    sequenceId: randomUUID(),
    taskIds: createIds(7),
    ...fields,
  });
}

export function createConversionMutation(fields) {
  return createTestMutation('lead.convert', { propertyId: randomUUID(), ...PROPERTY_DETAILS, ...fields });
}

export function createTaskCompletionMutation(fields) {
  return createTestMutation('task.complete', {
    contactId: null,
    touchId: randomUUID(),
    channel: 'other',
    ...fields,
  });
}

export function createFollowUpMutation(fields) {
  return { ...createTaskCompletionMutation(fields), type: 'property.completeFollowUp' };
}
