import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { addDays } from '../../server/src/domain/dates';
import { getLocalDate } from '../../src/utils/localDates';
import { API_URL } from './environment';

/** Profile fields of an account whose trial has ended. */
export const FREE_PLAN = { trialEndsAt: '2020-01-01T00:00:00.000Z' };

export function getDateFromToday(dayCount) {
  return addDays(getLocalDate(new Date()), dayCount);
}

async function requestJson(method, path, body, token) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`request failed: ${method} ${path}, body=${await response.text()}`);
  return response.json();
}

/** Signs in through the API, to arrange and inspect an account. `profile` overrides fields, plan dates included. */
export async function signInAgent(subject, profile) {
  const session = await requestJson('PUT', `/dev/accounts/${subject}`, { profile });
  const requestApi = (method, path, body) => requestJson(method, path, body, session.token);

  /** Takes `{ type, input }` objects, with an optional `localDate`, and expects each to be applied. */
  async function pushMutations(requests) {
    const mutations = requests.map((request) => ({
      id: randomUUID(),
      occurredAt: new Date().toISOString(),
      localDate: getDateFromToday(0),
      ...request,
    }));
    const { results } = await requestApi('POST', '/sync', { mutations });
    expect(results.filter(({ status }) => status !== 200)).toEqual([]);
  }

  /** Creates contacts that default to Marc Delorme, a partner due today. Returns their ids. */
  async function createContacts(fieldsList) {
    const inputs = fieldsList.map((fields) => ({
      id: randomUUID(),
      name: 'Marc Delorme',
      phoneE164: '+33639984127',
      segment: 'partner',
      source: 'manual',
      nextDueAt: getDateFromToday(0),
      ...fields,
    }));
    await pushMutations(inputs.map((input) => ({ type: 'contact.create', input })));
    return inputs.map(({ id }) => id);
  }

  return {
    ...session,
    subject,
    requestApi,
    pushMutations,
    createContacts,
    createContact: async (fields = {}) => (await createContacts([fields]))[0],
    createTouch: (contactId, localDate, fields = {}) =>
      pushMutations([
        {
          type: 'touch.create',
          input: {
            id: randomUUID(),
            contactId,
            channel: 'call',
            at: `${localDate}T00:00:00.000Z`,
            localDate,
            ...fields,
          },
        },
      ]),
    overrideProfile: (fields) => requestJson('PUT', `/dev/accounts/${subject}`, { profile: fields }),
    getProfile: async () => (await requestApi('GET', '/sync')).profile,
    getRecords: async (collection) => (await requestApi('GET', '/sync')).records[collection],
  };
}

/** Creates an empty, onboarded account on its trial. */
export function createAgent(profile = {}) {
  return signInAgent(`e2e-${randomUUID()}`, {
    displayName: 'Camille Aubert',
    onboardedAt: new Date().toISOString(),
    ...profile,
  });
}
