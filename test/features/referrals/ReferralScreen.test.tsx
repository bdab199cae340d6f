import { screen } from '@testing-library/react-native';
import { createApiError } from '../../support/FakeApi';
import { pressControl, renderApp } from '../../support/renderApp';

const CREATED_AT = '2026-12-28T09:00:00.000Z';
const CONVERTED_AT = '2027-01-04T09:00:00.000Z';
const REFERRALS = [
  {
    id: '1',
    inviteeName: 'Julien M.',
    status: 'converted',
    createdAt: CREATED_AT,
    convertedAt: CONVERTED_AT,
  },
  { id: '2', inviteeName: null, status: 'converted', createdAt: CREATED_AT, convertedAt: CONVERTED_AT },
  { id: '3', inviteeName: 'Romain T.', status: 'trial', createdAt: CREATED_AT, convertedAt: null },
];

function renderReferrals({ path = '/referrals', handler = () => ({ referrals: REFERRALS }) } = {}) {
  return renderApp({ path, handlers: { 'GET /referrals': handler } });
}

it('counts 30 days for each conversion', async () => {
  await renderReferrals();

  expect(screen.getByLabelText('Days earned, 60')).toBeOnTheScreen();
});

it('copies the code', async () => {
  const { services } = await renderReferrals();

  await pressControl('Copy my code: K7QM4XPD');

  expect(services.sharing.copiedTexts).toEqual(['K7QM4XPD']);
});

it('shares a message with the code and its link', async () => {
  const { services } = await renderReferrals();

  await pressControl('Share my code');

  expect(services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/code K7QM4XPD .* keyfolk:\/\/invite\/K7QM4XPD$/s),
  ]);
});

it('explains an empty list', async () => {
  await renderReferrals({ handler: () => ({ referrals: [] }) });

  expect(screen.getByText('Nobody has joined yet')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  const handler = jest.fn(async () => ({ referrals: REFERRALS }));
  handler.mockRejectedValueOnce(createApiError(500, 'internal_error'));
  await renderReferrals({ handler });

  await pressControl('Retry');

  expect(screen.getByText('Julien M.')).toBeOnTheScreen();
});

it('keeps the loaded list offline', async () => {
  const app = await renderReferrals();

  await app.setOnline(false);

  expect(screen.getByText('Julien M.')).toBeOnTheScreen();
});

it.each([
  ['2 months earned', REFERRALS],
  ['Earn a month of Pro', []],
])('captions the link to the referrals with "%s"', async (expectedCaption, referrals) => {
  await renderReferrals({ path: '/plan', handler: () => ({ referrals }) });

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});
