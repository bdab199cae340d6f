import { describe, expect, it } from 'vitest';
import {
  applyTestMutations,
  createContactMutation,
  createTestMutation,
  createTestRecords,
} from '../support/factories.ts';
import {
  createFollowUpMutation,
  createPropertyMutation,
  createSaleMutation,
} from '../support/mutationFactories.ts';

function applyToMandate(mutations) {
  return applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'seller', segment: 'client' }),
    {
      ...createPropertyMutation({ id: 'flat', sellerId: 'seller', stage: 'mandate' }),
      localDate: '2026-12-23',
    },
    ...mutations,
  ]);
}

function createStageMutation(stage) {
  return createTestMutation('property.changeStage', { id: 'flat', stage });
}

describe('property.create', () => {
  it('schedules the first follow-up at the interval of the stage', () => {
    expect(applyToMandate([]).properties.get('flat').nextFollowUpAt).toBe('2027-01-06');
  });
});

describe('property.changeStage', () => {
  it.each([
    ['prospect', '2027-01-15'],
    ['valuation', '2027-01-15'],
    ['offer', '2027-01-11'],
    ['agreement', '2027-01-11'],
    ['lost', null],
  ])('to %s on 8 January sets the follow-up to %s', (stage, expectedDate) => {
    const records = applyToMandate([createStageMutation(stage)]);

    expect(records.properties.get('flat').nextFollowUpAt).toBe(expectedDate);
  });

  it('schedules a follow-up again after leaving lost', () => {
    const records = applyToMandate([createStageMutation('lost'), createStageMutation('mandate')]);

    expect(records.properties.get('flat').nextFollowUpAt).toBe('2027-01-22');
  });

  it('appends to the stage history', () => {
    const records = applyToMandate([createStageMutation('offer')]);

    expect(records.properties.get('flat').stageHistory).toMatchObject([
      { stage: 'mandate', date: '2026-12-23' },
      { stage: 'offer', date: '2027-01-08' },
    ]);
  });

  it('ignores a move to the current stage', () => {
    const records = applyToMandate([]);

    expect(applyTestMutations(records, [createStageMutation('mandate')])).toEqual(records);
  });
});

describe('property.completeFollowUp', () => {
  const completion = createFollowUpMutation({ id: 'flat', contactId: 'seller' });

  it('schedules the next follow-up from today', () => {
    expect(applyToMandate([completion]).properties.get('flat').nextFollowUpAt).toBe('2027-01-22');
  });

  it('logs a pipeline touch', () => {
    expect([...applyToMandate([completion]).touches.values()]).toMatchObject([
      { contactId: 'seller', channel: 'other', taskKind: 'pipeline', localDate: '2027-01-08' },
    ]);
  });

  it('restarts the cadence of the seller', () => {
    expect(applyToMandate([completion]).contacts.get('seller').nextDueAt).toBe('2027-04-08');
  });

  it('logs the touch after the property was deleted', () => {
    expect(
      applyToMandate([createTestMutation('property.delete', { id: 'flat' }), completion]).touches.size,
    ).toBe(1);
  });

  it('schedules the next follow-up after the seller was deleted', () => {
    const records = applyToMandate([createTestMutation('contact.delete', { id: 'seller' }), completion]);

    expect(records.properties.get('flat').nextFollowUpAt).toBe('2027-01-22');
  });
});

describe('property.snooze', () => {
  const snooze = createTestMutation('property.snooze', { id: 'flat', dueAt: '2027-01-11' });

  it('moves the follow-up', () => {
    expect(applyToMandate([snooze]).properties.get('flat').nextFollowUpAt).toBe('2027-01-11');
  });

  it('gives a lost property no follow-up', () => {
    expect(
      applyToMandate([createStageMutation('lost'), snooze]).properties.get('flat').nextFollowUpAt,
    ).toBeNull();
  });
});

describe('property.delete', () => {
  it.each(['properties', 'sequences', 'tasks', 'matches'])('leaves no %s of the property', (collection) => {
    const records = applyToMandate([
      createSaleMutation({ id: 'flat' }),
      createTestMutation('buyer.create', { id: 'buyer', contactId: 'seller' }),
      createTestMutation('match.setDismissed', {
        id: 'match',
        buyerId: 'buyer',
        propertyId: 'flat',
        dismissed: true,
      }),
      createTestMutation('property.delete', { id: 'flat' }),
    ]);

    expect(records[collection].size).toBe(0);
  });
});
