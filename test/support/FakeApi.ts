import { AxiosError } from 'axios';
import { createHttpClient } from '@/api/httpClient';
import { getEntitlements } from '@domain/entitlements';
import { applyAuthorizedMutation } from '@domain/mutations/authorization';
import { STATUS_BY_REJECTION_CODE } from '@domain/mutations/result';
import { COLLECTIONS, RecordsDraft } from '@domain/recordSet';

export function createApiError(status, code) {
  return new AxiosError(code, undefined, undefined, undefined, { status, data: { code, message: code } });
}

/** An in-memory API for screen tests. Add routes to `handlers`. A handler returns the body or throws `createApiError`. */
export class FakeApi {
  isReachable = true;
  requests = [];
  handlers = {
    'POST /auth/session': () => ({ token: 'session-token', profile: this.records.profile }),
    'DELETE /auth/session': () => null,
    'POST /ai/coach': () => ({ tasks: [] }),
    'POST /sync': ({ mutations }) => ({ results: mutations.map((mutation) => this.applyMutation(mutation)) }),
    'GET /sync': () => ({
      profile: this.records.profile,
      records: Object.fromEntries(
        COLLECTIONS.map((collection) => [collection, [...this.records[collection].values()]]),
      ),
      deletions: [],
      cursor: 'cursor',
      hasMore: false,
      resetRequired: true,
    }),
  };

  constructor(records) {
    this.records = records;
    this.httpClient = createHttpClient('https://api.keyfolk.example');
    this.httpClient.defaults.adapter = (config) => this.handleRequest(config);
  }

  async handleRequest(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    if (!this.handlers[request.route]) throw createApiError(404, 'not_found');
    return { status: 200, headers: {}, config, data: await this.handlers[request.route](request.body) };
  }

  applyMutation(mutation) {
    const entitlements = getEntitlements(this.records.profile, new Date().toISOString());
    const result = applyAuthorizedMutation(this.records, mutation, entitlements, this.records.contacts.size);
    if (!result.ok)
      return { id: mutation.id, status: STATUS_BY_REJECTION_CODE[result.code], code: result.code };
    const draft = new RecordsDraft(this.records);
    draft.applyChanges(result.changes);
    this.records = draft.records;
    return { id: mutation.id, status: 200 };
  }
}
