import { getDateFromToday } from './support/agents';
import { expect, test } from './support/fixtures';

test('acceptance check 2: Done on a partner last touched 46 days ago schedules them in 45 days', async ({
  agent,
  device,
}) => {
  await agent.createTouch(await agent.createContact({ segment: 'partner' }), getDateFromToday(-46));
  await device.launchApp(agent);

  await device.tapControl('Done: Marc Delorme');

  await expect(device.getControl('Done: Marc Delorme')).toBeHidden();
  await expect.poll(() => agent.getRecords('contacts')).toMatchObject([{ nextDueAt: getDateFromToday(45) }]);
});

test('spreading a backlog leaves five people on Today', async ({ agent, device }) => {
  await agent.createContacts(Array.from({ length: 21 }, (_, index) => ({ name: `Contact ${index}` })));
  await device.launchApp(agent);

  await device.tapControl('Spread over two weeks');

  await expect(device.getText('0 of 5 done')).toBeVisible();
});

test.describe('with one contact due', () => {
  test.beforeEach(async ({ agent, device }) => {
    await agent.createContact();
    await device.launchApp(agent);
    await device.getControl('Done: Marc Delorme').waitFor();
  });

  test('acceptance check 8: a touch logged offline syncs once after reconnecting', async ({
    agent,
    device,
  }) => {
    await device.setOffline(true);
    await device.tapControl('WhatsApp: Marc Delorme');
    await device.tapControl('Yes, log it');
    await expect(device.getText('1 change will sync later')).toBeVisible();
    await expect(device.getControl('Undo')).toBeHidden();

    // The first response is lost, so the app sends the touch twice.
    let pushCount = 0;
    await device.page.route('**/sync', async (route) => {
      const response = await route.fetch();
      pushCount += 1;
      await (pushCount === 1 ? route.abort() : route.fulfill({ response }));
    });
    await device.setOffline(false);

    await expect.poll(() => pushCount).toBeGreaterThanOrEqual(2);
    expect(await agent.getRecords('touches')).toMatchObject([{ channel: 'whatsapp' }]);
  });

  test('Done takes one tap', async ({ device }) => {
    await device.tapControl('Done: Marc Delorme');

    await expect(device.getText('All done for today')).toBeVisible();
    expect(device.tapCount).toBe(1);
  });

  test('Snooze takes two taps', async ({ agent, device }) => {
    await device.tapControl('Snooze: Marc Delorme');
    await device.tapControl('3 days');

    await expect
      .poll(() => agent.getRecords('contacts'))
      .toMatchObject([{ nextDueAt: getDateFromToday(3), lastTouchAt: null }]);
    expect(device.tapCount).toBe(2);
  });

  test('Snooze to a date takes three taps', async ({ agent, device }) => {
    const tomorrow = getDateFromToday(1);

    await device.tapControl('Snooze: Marc Delorme');
    await device.tapControl('Pick a date');
    await device.tapControl(new RegExp(`^\\w+day ${Number(tomorrow.slice(8))} `));

    await expect.poll(() => agent.getRecords('contacts')).toMatchObject([{ nextDueAt: tomorrow }]);
    expect(device.tapCount).toBe(3);
  });

  test('WhatsApp and logging the touch take two taps', async ({ agent, device }) => {
    await device.tapControl('WhatsApp: Marc Delorme');
    await device.tapControl('Yes, log it');

    expect(device.openedUrls).toEqual([
      expect.stringContaining('https://wa.me/33639984127?text=Hello%20Marc%2C'),
    ]);
    await expect
      .poll(() => agent.getRecords('touches'))
      .toMatchObject([{ channel: 'whatsapp', taskKind: 'cadence' }]);
    expect(device.tapCount).toBe(2);
  });

  test('the prompt returns after the system ends the app', async ({ device }) => {
    await device.tapControl('WhatsApp: Marc Delorme');
    await device.getText('Log as contacted?').waitFor();

    await device.page.reload();

    await expect(device.getText('Log as contacted?')).toBeVisible();
  });

  test('Undo brings a completed task back', async ({ device }) => {
    await device.tapControl('Done: Marc Delorme');
    await device.tapControl('Undo');

    await expect(device.getText('0 of 1 done')).toBeVisible();
  });

  test('a swipe to the right completes the task', async ({ device }) => {
    await device.swipeHorizontally(device.getControl('Marc Delorme, Partner'), 140);

    await expect(device.getText('All done for today')).toBeVisible();
  });

  test('a swipe to the left offers Snooze', async ({ device }) => {
    await device.swipeHorizontally(device.getControl('Marc Delorme, Partner'), -140);

    await expect(device.getControl('7 days')).toBeVisible();
  });

  test('a second device shows the completed task', async ({ agent, device, secondDevice }) => {
    await device.tapControl('Done: Marc Delorme');
    await expect.poll(() => agent.getRecords('touches')).toHaveLength(1);

    await secondDevice.launchApp(agent);

    await expect(secondDevice.getText('1 of 1 done')).toBeVisible();
  });
});
