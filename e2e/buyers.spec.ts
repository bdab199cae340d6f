import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

const SEARCH = { budgetMin: 200_000, budgetMax: 300_000, city: 'Lyon', type: 'flat', roomsMin: 3 };
const FLAT = { title: 'Rue Duguesclin', city: 'Lyon', type: 'flat', rooms: 3, price: 295_000 };

async function createBuyer(agent) {
  const contactId = await agent.createContact({ name: 'Nadia Benali' });
  await agent.pushMutations([{ type: 'buyer.create', input: { id: randomUUID(), contactId, ...SEARCH } }]);
}

test('acceptance check 4: a 3-room Lyon flat at 310k matches a 200k to 300k search with score 80', async ({
  agent,
  device,
}) => {
  await createBuyer(agent);
  await device.launchApp(agent, '/properties/new');

  await device.getField('Address or name').fill('Quai Saint-Vincent');
  await device.getField('City').fill('Lyon');
  await device.getField('Rooms').fill('3');
  await device.getField('Asking price').fill('310k');
  await device.tapControl('Save property');
  await expect.poll(() => agent.getRecords('properties')).toHaveLength(1);
  await device.page.goto('/buyers');
  await device.tapControl('1 match');

  await expect(device.getControl(/^Quai Saint-Vincent, match score 80,/)).toBeVisible();
});

test('a buyer created offline with a new contact syncs with its score', async ({ agent, device }) => {
  await device.launchApp(agent, '/buyers');
  await device.tapControl('Add a buyer');
  await device.setOffline(true);

  await device.tapControl('Buyer, Choose a contact');
  await device.getField('Name').fill('Hugo Lambert');
  await device.tapControl('Use this contact');
  await device.getField('Maximum budget').fill('450k');
  await device.tapControl('Cash', 'radio');
  await device.tapControl('Urgent', 'radio');
  await device.tapControl('Save buyer');
  await expect(device.getText('Ready to buy')).toBeVisible();
  await device.setOffline(false);

  await expect.poll(() => agent.getRecords('buyers')).toMatchObject([{ budgetMax: 450_000, score: 85 }]);
});

test.describe('with one match', () => {
  test.beforeEach(async ({ agent, device }) => {
    await createBuyer(agent);
    await agent.pushMutations([
      { type: 'property.create', input: { id: randomUUID(), sellerId: null, stage: 'mandate', ...FLAT } },
    ]);
    await device.launchApp(agent, '/buyers');
    await device.tapControl('1 match');
  });

  test('Send opens WhatsApp with a message about the property', async ({ device }) => {
    await device.tapControl('Send to Nadia: Rue Duguesclin');

    await expect
      .poll(() => device.openedUrls.map(decodeURIComponent))
      .toEqual([
        'https://wa.me/33639984127?text=Hello Nadia, I have a flat with 3 rooms that could suit your search: Rue Duguesclin, Lyon, at €295,000. Would you like to arrange a viewing?',
      ]);
  });

  test('a dismissed match can be restored', async ({ agent, device }) => {
    await device.tapControl('Dismiss: Rue Duguesclin');
    await device.tapControl('Show 1 dismissed');
    await device.tapControl('Restore: Rue Duguesclin');

    await expect(device.getControl('Matches · 1', 'tab')).toBeVisible();
    await expect.poll(() => agent.getRecords('matches')).toMatchObject([{ dismissed: false }]);
  });

  test('an archived buyer leaves the list', async ({ device }) => {
    await device.tapControl('More actions');
    await device.tapControl(/^Archive/);
    await device.getText('This search is archived').waitFor();
    await device.tapControl('Back');

    await expect(device.getControl('Show 1 archived')).toBeVisible();
    await expect(device.getText('Nadia Benali')).toBeHidden();
  });

  test('deleting a buyer keeps the contact', async ({ agent, device }) => {
    await device.tapControl('More actions');
    await device.tapControl('Delete buyer');
    await device.tapControl('Delete');

    await expect(device.getControl('Add your first buyer')).toBeVisible();
    await expect.poll(() => agent.getRecords('buyers')).toEqual([]);
    expect(await agent.getRecords('contacts')).toMatchObject([{ name: 'Nadia Benali' }]);
  });
});
