import { describe, expect, it } from 'vitest';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import {
  applyTestMutations,
  createContactMutation,
  createTestMutation,
  createTestRecords,
} from '../support/factories.ts';
import {
  createConversionMutation,
  createLeadMutation,
  createPropertyMutation,
  createSaleMutation,
  createTaskCompletionMutation,
} from '../support/mutationFactories.ts';

const TASK_IDS = ['day0', 'day2', 'day7', 'day14', 'day30', 'day60', 'day90'];
const conversion = createConversionMutation({ id: 'lead', propertyId: 'flat' });

function applyToLead(mutations, leadFields = {}) {
  return applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'seller', segment: 'prospect', remindersPaused: true }),
    createLeadMutation({
      id: 'lead',
      contactId: 'seller',
      sequenceId: 'sequence',
      taskIds: TASK_IDS,
      ...leadFields,
    }),
    ...mutations,
  ]);
}

function getTaskIds(records, status) {
  return [...records.tasks.values()].filter((task) => task.status === status).map((task) => task.id);
}

function createCloseMutation(closeReason) {
  return createTestMutation('lead.close', { id: 'lead', closeReason });
}

it('resumes the reminders of a lead whose property is sold without a conversion', () => {
  const records = applyToLead([
    createPropertyMutation({ id: 'flat', sellerId: 'seller' }),
    createSaleMutation({ id: 'flat' }),
  ]);

  expect(records.contacts.get('seller').remindersPaused).toBe(false);
});

describe('lead.create', () => {
  it('creates seven tasks on days 0, 2, 7, 14, 30, 60 and 90', () => {
    const dueDates = [...applyToLead([]).tasks.values()].map((task) => task.dueAt);

    expect(dueDates).toEqual([
      '2027-01-08',
      '2027-01-10',
      '2027-01-15',
      '2027-01-22',
      '2027-02-07',
      '2027-03-09',
      '2027-04-08',
    ]);
  });

  it('counts the days from an earlier startAt', () => {
    expect(applyToLead([], { startAt: '2026-12-24' }).tasks.get('day90').dueAt).toBe('2027-03-24');
  });
});

describe('task.complete', () => {
  const completion = createTaskCompletionMutation({ id: 'day7', contactId: 'seller', channel: 'whatsapp' });

  it('marks the step done today', () => {
    expect(applyToLead([completion]).tasks.get('day7')).toMatchObject({
      status: 'done',
      completedAt: '2027-01-08',
    });
  });

  it('skips the earlier open steps', () => {
    expect(getTaskIds(applyToLead([completion]), 'skipped')).toEqual(['day0', 'day2']);
  });

  it('logs one prospecting touch', () => {
    expect([...applyToLead([completion]).touches.values()]).toMatchObject([
      { contactId: 'seller', channel: 'whatsapp', taskKind: 'prospecting' },
    ]);
  });

  it('logs the touch after another device deleted the task', () => {
    expect(applyToLead([createTestMutation('lead.delete', { id: 'lead' }), completion]).touches.size).toBe(1);
  });

  it('leaves a stopped sequence stopped', () => {
    expect(applyToLead([conversion, completion]).sequences.get('sequence').status).toBe('stopped');
  });

  it('ends the sequence at day 90', () => {
    expect(
      applyToLead([createTaskCompletionMutation({ id: 'day90' })]).sequences.get('sequence').status,
    ).toBe('done');
  });
});

describe('task.snooze', () => {
  const snooze = createTestMutation('task.snooze', { id: 'day2', dueAt: '2027-01-20' });

  it('moves every open step due before the date to it', () => {
    const movedTasks = [...applyToLead([snooze]).tasks.values()].filter(
      (task) => task.dueAt === '2027-01-20',
    );

    expect(movedTasks.map((task) => task.id)).toEqual(['day0', 'day2', 'day7']);
  });

  it('logs no touch', () => {
    expect(applyToLead([snooze]).touches.size).toBe(0);
  });

  it('does not reopen a completed step', () => {
    expect(applyToLead([createTaskCompletionMutation({ id: 'day2' }), snooze]).tasks.get('day2').status).toBe(
      'done',
    );
  });
});

describe.each([conversion, createCloseMutation('not_interested')])('$type', (mutation) => {
  it('stops the sequence', () => {
    expect(applyToLead([mutation]).sequences.get('sequence').status).toBe('stopped');
  });

  it('skips the open tasks', () => {
    const records = applyToLead([createTaskCompletionMutation({ id: 'day0' }), mutation]);

    expect(getTaskIds(records, 'skipped')).toEqual(['day2', 'day7', 'day14', 'day30', 'day60', 'day90']);
  });
});

describe('lead.convert', () => {
  it('creates a mandate for the seller', () => {
    expect(applyToLead([conversion]).properties.get('flat')).toMatchObject({
      stage: 'mandate',
      sellerId: 'seller',
      nextFollowUpAt: '2027-01-22',
    });
  });

  it('resumes the reminders of the contact', () => {
    expect(applyToLead([conversion]).contacts.get('seller').remindersPaused).toBe(false);
  });

  it.each([
    ['a closed lead', createCloseMutation('other_agent')],
    ['a lead past day 90', createTaskCompletionMutation({ id: 'day90' })],
  ])('converts %s', (_description, mutation) => {
    expect(applyToLead([mutation, conversion]).leads.get('lead')).toMatchObject({
      convertedAt: '2027-01-08',
      propertyId: 'flat',
      closeReason: null,
    });
  });

  it('rejects a second conversion', () => {
    const result = applyMutation(applyToLead([conversion]), createConversionMutation({ id: 'lead' }));

    expect(result).toEqual({ ok: false, code: 'lead_already_converted' });
  });

  it('keeps the lead converted after its property is deleted', () => {
    const records = applyToLead([conversion, createTestMutation('property.delete', { id: 'flat' })]);

    expect(records.leads.get('lead')).toMatchObject({ convertedAt: '2027-01-08', propertyId: null });
  });
});

describe('lead.close', () => {
  it('records the reason', () => {
    expect(applyToLead([createCloseMutation('sold_privately')]).leads.get('lead').closeReason).toBe(
      'sold_privately',
    );
  });

  it.each([
    ['not_interested', 'unknown'],
    ['sold_privately', 'unknown'],
    ['other_agent', 'unknown'],
    ['do_not_contact', 'refused'],
  ])('with %s leaves consent %s', (closeReason, expectedStatus) => {
    expect(applyToLead([createCloseMutation(closeReason)]).contacts.get('seller').consentStatus).toBe(
      expectedStatus,
    );
  });

  it('does not close a converted lead', () => {
    expect(
      applyToLead([conversion, createCloseMutation('other_agent')]).leads.get('lead').closeReason,
    ).toBeNull();
  });

  it('records a refusal on a converted lead', () => {
    const records = applyToLead([conversion, createCloseMutation('do_not_contact')]);

    expect(records.contacts.get('seller').consentStatus).toBe('refused');
  });
});

describe('lead.delete', () => {
  it('leaves only the contact', () => {
    const records = applyToLead([]);

    const remainingRecords = applyTestMutations(records, [createTestMutation('lead.delete', { id: 'lead' })]);

    expect(remainingRecords).toEqual(createTestRecords({ contacts: [records.contacts.get('seller')] }));
  });
});
