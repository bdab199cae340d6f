import {
  hasContentChanges,
  insertFirstNamePlaceholder,
  selectDefaultSegment,
} from '@/features/campaigns/campaignForm';
import { buildCampaignListItems } from '@/features/campaigns/campaignListItems';
import { readLocalDrafts, writeLocalDraft } from '@/features/campaigns/localDrafts';
import {
  searchAudience,
  sortRecipientsByResult,
  updateExclusions,
} from '@/features/campaigns/recipientLists';
import { UserStorage } from '@/sync/UserStorage';
import { createTestContact, TEST_TIME } from '../../support/factories';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';

const localDraft = {
  id: 'a',
  updatedAt: TEST_TIME,
  content: { segment: 'client', subject: 'Local', body: '', excludedContactIds: [] },
};

describe('buildCampaignListItems', () => {
  it('lists drafts before sent campaigns', () => {
    const items = buildCampaignListItems([{ id: 'b', status: 'sent' }], [localDraft]);

    expect(items.map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('replaces a server draft with its local copy', () => {
    const items = buildCampaignListItems([{ id: 'a', status: 'draft', subject: 'Server' }], [localDraft]);

    expect(items).toMatchObject([{ subject: 'Local', isOnServer: true, hasLocalChanges: true }]);
  });

  it('ignores the local copy of a sent campaign', () => {
    expect(buildCampaignListItems([{ id: 'a', status: 'sent' }], [localDraft])).toMatchObject([
      { type: 'campaign' },
    ]);
  });
});

it('reads the other local drafts when one is corrupt', async () => {
  const storage = new UserStorage(new MemoryStorage(), 'user');
  await storage.writeItem('campaignDraft/corrupt', '{"id":');
  await writeLocalDraft(storage, 'a', localDraft);

  expect(await readLocalDrafts(storage)).toEqual([localDraft]);
});

it('defaults to a segment in which someone has an email', () => {
  const contacts = [{ segment: 'client' }, { segment: 'wider', email: 'a@example.org' }].map(
    createTestContact,
  );

  expect(selectDefaultSegment(contacts)).toBe('wider');
});

it.each([
  [{ segment: 'team' }, false],
  [{ excludedContactIds: ['a'] }, true],
  [{ body: 'Hello' }, true],
])('counts %o in a blank campaign as a change: %s', (fields, expectedResult) => {
  const blankContent = { ...localDraft.content, subject: '' };

  expect(hasContentChanges({ ...blankContent, ...fields }, blankContent)).toBe(expectedResult);
});

it('inserts the placeholder over the selected text', () => {
  expect(insertFirstNamePlaceholder('Hello you,', { start: 6, end: 9 })).toBe('Hello {firstName},');
});

it('lists blocked contacts after the other search results', () => {
  const audience = [
    { contact: createTestContact({ name: 'Anne Vidal' }), blockReason: 'no_email' },
    { contact: createTestContact({ name: 'Bruno Petit' }), blockReason: null },
    { contact: createTestContact({ name: 'Marc Vidal' }), blockReason: null },
  ];

  expect(searchAudience(audience, 'vidal').map(({ contact }) => contact.name)).toEqual([
    'Marc Vidal',
    'Anne Vidal',
  ]);
});

it.each([
  [true, ['a']],
  [false, ['a', 'b', 'c']],
])('updates only the given exclusions: isChecked=%s', (isChecked, expectedIds) => {
  expect(updateExclusions(['a', 'b'], ['b', 'c'], isChecked)).toEqual(expectedIds);
});

it('sorts failed recipients first and skipped ones second', () => {
  const recipients = [{ status: 'sent' }, { status: 'skipped' }, { status: 'failed' }];

  expect(sortRecipientsByResult(recipients).map(({ status }) => status)).toEqual([
    'failed',
    'skipped',
    'sent',
  ]);
});
