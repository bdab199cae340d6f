import { createAgent } from './support/agents';
import { expect, test } from './support/fixtures';

test('acceptance check 9: account B finds nothing at a contact id of account A', async ({
  agent,
  device,
}) => {
  const foreignContactId = await (await createAgent()).createContact();

  await device.launchApp(agent, `/contacts/${foreignContactId}`);

  await expect(device.getText('no longer exists')).toBeVisible();
  expect(await agent.getRecords('contacts')).toEqual([]);
});
