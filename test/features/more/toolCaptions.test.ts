import {
  countWeekTouches,
  formatCampaignsCaption,
  formatSimulatorCaption,
} from '@/features/more/toolCaptions';
import { getEntitlements } from '@domain/entitlements';
import {
  createTestProfile,
  createTestRecords,
  createTestTouch,
  TEST_DATE,
  TEST_TIME,
} from '../../support/factories';

it('counts the touches since Monday', () => {
  const touches = ['2027-01-03', '2027-01-04', '2027-01-08'].map((localDate) =>
    createTestTouch({ localDate }),
  );

  expect(countWeekTouches(createTestRecords({ touches }).touches, TEST_DATE)).toBe(2);
});

it.each([
  [{}, '20 contacts a month'],
  [{ yearlyTarget: 50_000 }, '16.7 contacts a month'],
  [{ proUntil: null }, 'Plan your year'],
])('captions the Simulator of a profile with %j as "%s"', (fields, expectedCaption) => {
  const profile = createTestProfile(fields);

  expect(formatSimulatorCaption(profile, getEntitlements(profile, TEST_TIME))).toBe(expectedCaption);
});

it.each([
  [{ emailsMonth: 120 }, '380 emails left'],
  [{ emailsMonth: 120, usageMonth: '2026-12' }, '500 emails left'],
  [{ unlimitedUntil: '2100-01-01T00:00:00.000Z' }, 'Unlimited emails'],
  [{ proUntil: null }, 'Email a segment'],
])('captions the Campaigns of a profile with %j as "%s"', (fields, expectedCaption) => {
  const records = createTestRecords({}, fields);

  expect(formatCampaignsCaption(records, getEntitlements(records.profile, TEST_TIME), TEST_DATE)).toBe(
    expectedCaption,
  );
});
