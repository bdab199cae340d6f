import { selectDraftTopics } from '@/features/drafts/draftTopics';
import { createPipelineTask, wrapStoredTask } from '@domain/dueTasks';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
  TEST_DATE,
} from '../../support/factories';

const contact = createTestContact();

function getTopics(target, lists) {
  return selectDraftTopics({ contact, ...target }, createTestRecords(lists), TEST_DATE);
}

it('offers the five general purposes for any contact', () => {
  expect(getTopics().map(({ purpose }) => purpose)).toEqual([
    'check_in',
    'thanks',
    'meeting',
    'referral_request',
    'birthday',
  ]);
});

it('starts with the birthday on that day', () => {
  expect(getTopics({ contact: createTestContact({ birthday: '01-08' }) })[0]).toEqual({
    purpose: 'birthday',
  });
});

it('starts with the matched property', () => {
  expect(getTopics({ matchedProperty: createTestProperty({ id: 'flat' }) })[0]).toEqual({
    purpose: 'property_match',
    propertyId: 'flat',
  });
});

it('starts with a check-in when the matched property has no mandate', () => {
  expect(getTopics({ matchedProperty: createTestProperty({ stage: 'valuation' }) })[0]).toEqual({
    purpose: 'check_in',
  });
});

it('starts with the step of a sequence task', () => {
  const task = wrapStoredTask(createTestRecords(), createTestTask({ id: 'step' }));

  expect(getTopics({ task })[0]).toMatchObject({ purpose: 'sequence_step', taskId: 'step' });
});

it('starts with the property of a follow-up when the seller has two', () => {
  const properties = ['flat', 'house'].map((id) => createTestProperty({ id, sellerId: contact.id }));
  const task = createPipelineTask(createTestRecords(), properties[1], TEST_DATE);

  expect(getTopics({ task }, { properties })[0]).toEqual({ purpose: 'seller_update', propertyId: 'house' });
});

it('offers no seller update for a sold property', () => {
  const properties = [createTestProperty({ sellerId: contact.id, stage: 'sold' })];

  expect(getTopics({}, { properties }).map(({ purpose }) => purpose)).not.toContain('seller_update');
});

it('offers thanks for an introduction to a referrer', () => {
  const contacts = [createTestContact({ referrerContactId: contact.id })];

  expect(getTopics({}, { contacts })).toContainEqual({ purpose: 'introduction_thanks' });
});
