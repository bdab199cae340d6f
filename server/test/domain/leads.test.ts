import { expect, it } from 'vitest';
import { getLeadStatus } from '../../src/domain/leads.ts';

const OPEN_LEAD = { convertedAt: null, closeReason: null };
const SEQUENCE = { startAt: '2027-01-08' };

it('keeps a lead active on day 90', () => {
  expect(getLeadStatus(OPEN_LEAD, SEQUENCE, '2027-04-08')).toBe('active');
});

it('closes a lead on day 91', () => {
  expect(getLeadStatus(OPEN_LEAD, SEQUENCE, '2027-04-09')).toBe('closed');
});

it('closes a lead that has a close reason', () => {
  expect(getLeadStatus({ ...OPEN_LEAD, closeReason: 'other_agent' }, SEQUENCE, '2027-01-09')).toBe('closed');
});

it('keeps a converted lead converted after day 90', () => {
  expect(getLeadStatus({ ...OPEN_LEAD, convertedAt: '2027-02-01' }, SEQUENCE, '2027-06-01')).toBe(
    'converted',
  );
});
