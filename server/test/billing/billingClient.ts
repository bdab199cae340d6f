import { randomUUID } from 'node:crypto';

export function createReceipt(planId = 'pro_monthly') {
  return `dev:${planId}:${randomUUID()}`;
}

export function postReceipt(agent, receipt = createReceipt()) {
  return agent.api.post('/billing/receipt').send({ receipt });
}

export async function getProUntil(agent) {
  return (await agent.pullChanges()).profile.proUntil;
}
