import { createAgent } from './support/agents';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a target of 60000 takes 12 sales, 24 mandates and 240 contacts', async ({
  device,
}) => {
  const agent = await createAgent({
    yearlyTarget: 90_000,
    avgCommission: 7_000,
    mandateToSaleRate: 7_000,
    contactToMandateRate: 250,
  });
  await device.launchApp(agent, '/simulator');

  await device.getField('Yearly target').fill('60000');
  await device.getField('Average commission').fill('5000');
  await device.getField('Mandates that sell').fill('0.5');
  await device.getField('Contacts that become mandates').fill('0.1');

  await expect(device.page.getByLabel('Each year: 240 contacts, 24 mandates, 12 sales')).toBeVisible();
  await expect(device.getControl('Each month: 20 contacts, 2 mandates, 1 sale', 'img')).toBeVisible();
});

test('a target saved offline reaches the profile after reconnecting', async ({ agent, device }) => {
  await device.launchApp(agent, '/simulator');
  await device.getField('Yearly target').fill('85k');
  await device.getField('Contacts that become mandates').fill('2,5 %');
  await device.setOffline(true);

  await device.tapControl('Save as my target');
  await device.getText('Target saved.').waitFor();
  await device.setOffline(false);

  await expect
    .poll(() => agent.getProfile())
    .toMatchObject({ yearlyTarget: 85_000, contactToMandateRate: 250 });
});

test('dragging a slider to its end sets the maximum of its range', async ({ agent, device }) => {
  await device.launchApp(agent, '/simulator');

  await device.swipeHorizontally(device.getControl('Adjust: Yearly target', 'slider'), 180);

  await expect(device.getField('Yearly target')).toHaveValue('€200,000');
});
