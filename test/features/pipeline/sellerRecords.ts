import { createLeadMutation, createSaleMutation } from '../../../server/test/support/mutationFactories';
import {
  applyTestMutations,
  createTestContact,
  createTestProperty,
  createTestRecords,
} from '../../support/factories';

export const CONTACT_ID = '00000000-0000-4000-8000-0000000000c1';
export const PROPERTY_ID = '00000000-0000-4000-8000-0000000000a1';
export const LEAD_ID = '00000000-0000-4000-8000-0000000000b1';

/** Returns records with the mandate Rue Duguesclin and its seller, Olivier Blanc. */
export function createPropertyRecords(fields = {}, sellerFields = {}) {
  return createTestRecords({
    contacts: [
      createTestContact({ id: CONTACT_ID, name: 'Olivier Blanc', segment: 'prospect', ...sellerFields }),
    ],
    properties: [createTestProperty({ id: PROPERTY_ID, sellerId: CONTACT_ID, ...fields })],
  });
}

export function createSaleRecords(soldAt, sellerFields = {}) {
  return applyTestMutations(createPropertyRecords({}, sellerFields), [
    createSaleMutation({ id: PROPERTY_ID, soldAt }),
  ]);
}

/** Returns records with a lead for Bernard Faure at 12 rue du Mail. */
export function createLeadRecords(fields = {}, contactFields = {}) {
  const contact = createTestContact({
    id: CONTACT_ID,
    name: 'Bernard Faure',
    segment: 'prospect',
    remindersPaused: true,
    ...contactFields,
  });
  return applyTestMutations(createTestRecords({ contacts: [contact] }), [
    createLeadMutation({ id: LEAD_ID, contactId: CONTACT_ID, ...fields }),
  ]);
}

export function overrideProfile(records, fields) {
  return { ...records, profile: { ...records.profile, ...fields } };
}
