import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';
import { createProperty, getTaskDueDates, markPropertySold } from './support/sellers';

const LONG_PRO_PLAN = { proUntil: '2100-01-01T00:00:00.000Z' };

async function createPropertyWithSeller(agent, fields) {
  const sellerId = await agent.createContact({ name: 'Olivier Blanc', remindersPaused: true });
  return createProperty(agent, { sellerId, ...fields });
}

async function moveToStage(device, stageLabel) {
  await device.tapControl('Move stage');
  await device.tapControl(new RegExp(`^${stageLabel},`), 'radio');
}

async function confirmSale(device) {
  await moveToStage(device, 'Sold');
  await device.tapControl('Confirm sale');
  await device.getText('After the sale').waitFor();
}

for (const year of [2027, 2028]) {
  test(`acceptance check 3: a sale on 1 March ${year} has tasks on 8 March, 15 March and 1 March ${year + 1}`, async ({
    agent,
    device,
  }) => {
    await agent.overrideProfile(LONG_PRO_PLAN);
    const propertyId = await createPropertyWithSeller(agent, { stage: 'agreement' });
    await device.page.clock.setSystemTime(`${year}-03-03T12:00:00`);
    await device.launchApp(agent, `/properties/${propertyId}`);

    await moveToStage(device, 'Sold');
    await device.tapControl(/^Sold on,/);
    await device.tapControl(new RegExp(`day 1 March ${year}$`));
    await device.tapControl('Confirm sale');

    await expect(device.getText(`1 Mar ${year + 1}`).first()).toBeVisible();
    await expect
      .poll(() => getTaskDueDates(agent, 'postsale'))
      .toEqual([`${year}-03-08`, `${year}-03-15`, `${year + 1}-03-01`]);
  });
}

test('a lead becomes a mandate, an offer, an agreement, a sale and a day-7 task on Today', async ({
  agent,
  device,
}) => {
  await device.launchApp(agent, '/leads/new');
  await device.getField('Name').fill('Bernard Faure');
  await device.getField('Phone').fill('+33 6 39 98 12 34');
  await device.getField('Listing address').fill('88 rue Garibaldi, Lyon');
  await device.getField('Listed price').fill('349k');
  await device.tapControl('Save lead');
  await device.tapControl('Convert to mandate');
  await device.tapControl('Save property');
  await moveToStage(device, 'Offer');
  await moveToStage(device, 'Agreement');
  await confirmSale(device);

  await device.page.clock.setSystemTime(`${getDateFromToday(7)}T12:00:00`);
  await device.page.goto('/');

  await expect(device.getControl('Bernard Faure, Ask how it went')).toBeVisible();
  await expect
    .poll(() => agent.getRecords('properties'))
    .toMatchObject([
      {
        title: '88 rue Garibaldi',
        city: 'Lyon',
        price: 349_000,
        stageHistory: [{ stage: 'mandate' }, { stage: 'offer' }, { stage: 'agreement' }, { stage: 'sold' }],
      },
    ]);
});

test('two offline devices that both mark a property sold end with three tasks', async ({
  agent,
  device,
  secondDevice,
}) => {
  const propertyId = await createPropertyWithSeller(agent);
  for (const [offlineDevice, commission] of [
    [device, '5000'],
    [secondDevice, '6000'],
  ]) {
    await offlineDevice.launchApp(agent, `/properties/${propertyId}`);
    await moveToStage(offlineDevice, 'Sold');
    await offlineDevice.setOffline(true);
    await offlineDevice.getField('Your commission').fill(commission);
    await offlineDevice.tapControl('Confirm sale');
    await offlineDevice.getText('After the sale').waitFor();
  }

  await device.setOffline(false);
  await expect.poll(() => agent.getRecords('properties')).toMatchObject([{ commissionAmount: 5_000 }]);
  await secondDevice.setOffline(false);
  await expect.poll(() => agent.getRecords('properties')).toMatchObject([{ commissionAmount: 6_000 }]);

  expect(await getTaskDueDates(agent, 'postsale')).toHaveLength(3);
  await expect(secondDevice.getText('0 of 3 done')).toBeVisible();
});

test('deleting a seller stops the post-sale sequence and keeps the property', async ({ agent, device }) => {
  const propertyId = await createPropertyWithSeller(agent);
  await markPropertySold(agent, propertyId, getDateFromToday(0));
  await device.launchApp(agent, `/properties/${propertyId}`);

  await device.tapControl('Olivier Blanc, Seller');
  await device.tapControl('More actions');
  await device.tapControl(/^Delete/);
  await device.getControl('Cancel').waitFor();
  await device.tapControl(/^Delete/);

  await expect(device.getText('Add the seller')).toBeVisible();
  await expect.poll(() => agent.getRecords('sequences')).toMatchObject([{ status: 'stopped' }]);
  expect(await getTaskDueDates(agent, 'postsale')).toEqual([]);
});

test('a property is saved with a seller created in its form', async ({ agent, device }) => {
  await device.launchApp(agent, '/pipeline');
  await device.tapControl('Add your first property');
  await device.getField('Address or name').fill('Quai Saint-Vincent');
  await device.getField('City').fill('Lyon');
  await device.getField('Rooms').fill('3');
  await device.getField('Asking price').fill('310 000,00 €');
  await device.tapControl(/^Seller,/);
  await device.getField('Name').fill('Antoine Berger');
  await device.tapControl('Use this contact');

  await device.tapControl('Save property');

  await expect(device.getText('Antoine Berger')).toBeVisible();
  await expect
    .poll(() => agent.getRecords('properties'))
    .toMatchObject([
      { type: 'flat', rooms: 3, price: 310_000, stage: 'prospect', sellerId: expect.any(String) },
    ]);
});

test.describe('with a mandate and an offer', () => {
  test.beforeEach(async ({ agent, device }) => {
    await createProperty(agent, { title: 'Rue Duguesclin', stage: 'mandate' });
    await createProperty(agent, { title: 'Place Wilson', stage: 'offer' });
    await device.launchApp(agent, '/pipeline');
  });

  test('a swipe to the left shows the next stage', async ({ device }) => {
    await device.swipeHorizontally(device.getControl(/^Rue Duguesclin/), -260);

    await expect(device.getControl('Offer, 1', 'radio')).toBeChecked();
    await expect(device.getControl(/^Place Wilson/)).toBeInViewport({ ratio: 1 });
  });

  test('the selected stage is still shown after a visit to a property', async ({ device }) => {
    await device.tapControl('Offer, 1', 'radio');
    await device.tapControl(/^Place Wilson/);

    await device.tapControl('Back');

    await expect(device.getControl(/^Place Wilson/)).toBeInViewport({ ratio: 1 });
  });
});
