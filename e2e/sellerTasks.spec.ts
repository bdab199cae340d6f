import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';
import { createLead, createProperty, markPropertySold } from './support/sellers';

async function createPropertyWithSeller(agent) {
  return createProperty(agent, {
    sellerId: await agent.createContact({ name: 'Bernard Faure', nextDueAt: getDateFromToday(30) }),
  });
}

const DUE_TASK_FACTORIES = {
  pipeline: async (agent) => {
    const id = await createPropertyWithSeller(agent);
    await agent.pushMutations([{ type: 'property.snooze', input: { id, dueAt: getDateFromToday(0) } }]);
  },
  postsale: async (agent) =>
    markPropertySold(agent, await createPropertyWithSeller(agent), getDateFromToday(-7)),
  prospecting: (agent) => createLead(agent),
};

const ACTIONS = [
  { actionName: 'Done', laterControls: [], expectedToast: /^Done\./ },
  { actionName: 'Snooze', laterControls: ['1 day'], expectedToast: /^Snoozed until/ },
  { actionName: 'WhatsApp', laterControls: ['Yes, log it'], expectedToast: /^Done\./ },
];

for (const [kind, createDueTask] of Object.entries(DUE_TASK_FACTORIES)) {
  for (const { actionName, laterControls, expectedToast } of ACTIONS) {
    test(`${actionName} clears a ${kind} task from Today within three taps`, async ({ agent, device }) => {
      await createDueTask(agent);
      await device.launchApp(agent);

      for (const name of [`${actionName}: Bernard Faure`, ...laterControls]) await device.tapControl(name);

      await expect(device.getText(expectedToast)).toBeVisible();
      await expect(device.getText('All done for today')).toBeVisible();
      expect(device.tapCount).toBeLessThanOrEqual(3);
    });
  }
}
