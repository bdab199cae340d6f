import { splitIntoBatches } from '@/sync/batches';
import {
  createContactMutation,
  createTestContact,
  createTestRecords,
  TEST_OWNER_ID,
} from '../support/factories';
import { createApiError } from '../support/FakeApi';
import { createContactRequest, listContactNames, startEngine } from './engineSetup';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a write', () => {
  it('shows in the store while the server is unreachable', async () => {
    const { engine, server } = await startEngine();
    server.isReachable = false;

    await engine.submitMutations([createContactRequest('Marc')]);

    expect(listContactNames(engine.getRecords())).toEqual(['Marc']);
  });

  it('reaches the server in order after a restart', async () => {
    const { engine, server, restartEngine } = await startEngine();
    const names = [...'ABCDEFGHIJK'];
    engine.stopSyncing();
    for (const name of names) await engine.submitMutations([createContactRequest(name)]);

    await restartEngine();

    expect(listContactNames(server.records)).toEqual(names);
  });

  it('is dated with the local day, not the UTC day', async () => {
    const { engine } = await startEngine();
    jest.setSystemTime(new Date('2027-07-01T00:30:00+02:00'));

    await engine.submitMutations([createContactRequest('Marc')], { isUndoable: true });

    expect(engine.store.getState().pendingEntries[0].mutations[0].localDate).toBe('2027-07-01');
  });

  it('keeps the stored value of an undefined field', async () => {
    const contact = createTestContact({ notes: 'Broker' });
    const { engine } = await startEngine(createTestRecords({ contacts: [contact] }));

    await engine.submitMutations(
      [{ type: 'contact.update', input: { id: contact.id, changes: { notes: undefined } } }],
      { isUndoable: true },
    );

    expect(engine.getRecords().contacts.get(contact.id).notes).toBe('Broker');
  });

  it('applies none of its mutations when the domain rejects one', async () => {
    const { engine } = await startEngine();

    const submission = engine.submitMutations([
      createContactRequest('Marc'),
      { type: 'contact.snooze', input: { id: 'missing', dueAt: '2027-02-01' } },
    ]);

    await expect(submission).rejects.toMatchObject({ code: 'not_found' });
    expect(listContactNames(engine.getRecords())).toEqual([]);
  });

  it('is refused when storage is full', async () => {
    const { engine, storage } = await startEngine();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await expect(engine.submitMutations([createContactRequest('Marc')])).rejects.toMatchObject({
      name: 'StorageError',
    });
    expect(listContactNames(engine.getRecords())).toEqual([]);
  });

  it('stays in the outbox when the pull after its acknowledgement fails', async () => {
    const { engine, api, listStorageKeys } = await startEngine();
    jest.spyOn(api, 'pullChanges').mockRejectedValue(createApiError(503, 'service_unavailable'));

    await engine.submitMutations([createContactRequest('Marc')]);
    await engine.runSync();

    expect(listStorageKeys('/outbox/')).toHaveLength(1);
  });

  it('leaves the outbox after a complete cycle', async () => {
    const { engine, listStorageKeys } = await startEngine();

    await engine.submitMutations([createContactRequest('Marc')]);
    await engine.runSync();

    expect(listStorageKeys('/outbox/')).toEqual([]);
  });
});

describe('Undo', () => {
  async function submitUndoableWrite() {
    const setup = await startEngine();
    await setup.engine.submitMutations([createContactRequest('Marc')], { isUndoable: true });
    return setup;
  }

  it('removes the write before the server sees it', async () => {
    const { engine, server } = await submitUndoableWrite();
    await engine.runSync();
    await jest.advanceTimersByTimeAsync(4_999);

    await engine.undoLastAction();
    await engine.flushChanges();

    expect(listContactNames(server.records)).toEqual([]);
  });

  it('ends after 5 seconds', async () => {
    const { engine } = await submitUndoableWrite();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await engine.undoLastAction()).toBe(false);
  });

  it('ends with the next write', async () => {
    const { engine } = await submitUndoableWrite();

    await engine.submitMutations([createContactRequest('Inès')]);

    expect(await engine.undoLastAction()).toBe(false);
  });
});

describe('a write that the server rejects', () => {
  const contact = createTestContact();

  async function submitRejectedWrite() {
    const setup = await startEngine(createTestRecords({ contacts: [contact] }));
    setup.server.records = createTestRecords();
    await setup.engine.submitMutations([
      { type: 'contact.update', input: { id: contact.id, changes: { notes: 'Broker' } } },
      createContactRequest('Inès'),
    ]);
    await setup.engine.runSync();
    return setup;
  }

  it('keeps its content and reason after a restart', async () => {
    const { restartEngine } = await submitRejectedWrite();

    const { rejectedEntries } = (await restartEngine()).store.getState();

    expect(rejectedEntries).toMatchObject([
      { rejectionCode: 'not_found', mutations: [{ input: { changes: { notes: 'Broker' } } }] },
    ]);
  });

  it('does not block the other mutations', async () => {
    const { server } = await submitRejectedWrite();

    expect(listContactNames(server.records)).toEqual(['Inès']);
  });

  it('is judged again on Retry', async () => {
    const { engine, server } = await submitRejectedWrite();
    server.records = createTestRecords({ contacts: [contact] });

    await engine.retryEntries(engine.store.getState().rejectedEntries);

    expect(server.records.contacts.get(contact.id).notes).toBe('Broker');
  });

  it('is not restored by a Retry that follows Discard', async () => {
    const { engine, listStorageKeys } = await submitRejectedWrite();
    const { rejectedEntries } = engine.store.getState();
    await engine.discardEntries(rejectedEntries);

    await engine.retryEntries(rejectedEntries);

    expect(listStorageKeys('/outbox/')).toEqual([]);
  });

  it('leaves storage on Discard', async () => {
    const { engine, listStorageKeys } = await submitRejectedWrite();

    await engine.discardEntries(engine.store.getState().rejectedEntries);

    expect(listStorageKeys('/outbox/')).toEqual([]);
  });
});

describe('a stored entry', () => {
  const entryKey = `user/${TEST_OWNER_ID}/outbox/1`;

  it('of format version 1 is sent', async () => {
    const { storage, server, restartEngine } = await startEngine();
    storage.items.set(
      entryKey,
      JSON.stringify({
        formatVersion: 1,
        sequenceNumber: 1,
        rejectionCode: null,
        mutations: [createContactMutation({ name: 'Marc' })],
      }),
    );

    await restartEngine();

    expect(listContactNames(server.records)).toEqual(['Marc']);
  });

  it.each([
    ['is truncated', '{"mutat'],
    [
      'has another format version',
      JSON.stringify({ formatVersion: 2, rejectionCode: null, mutations: [createContactMutation()] }),
    ],
    ['has no mutation list', '{"formatVersion":1,"rejectionCode":null}'],
    ['has a malformed mutation', '{"formatVersion":1,"rejectionCode":null,"mutations":[null]}'],
  ])('that %s is listed as unreadable', async (_description, storedValue) => {
    const { storage, restartEngine } = await startEngine();
    storage.items.set(entryKey, storedValue);

    const { rejectedEntries } = (await restartEngine()).store.getState();

    expect(rejectedEntries).toMatchObject([{ rejectionCode: 'unreadable_entry' }]);
  });
});

describe('splitIntoBatches', () => {
  it('puts at most 500 mutations in a batch', () => {
    const batches = splitIntoBatches(Array.from({ length: 1_001 }, () => createContactMutation()));

    expect(batches.map((batch) => batch.length)).toEqual([500, 500, 1]);
  });

  it('keeps a batch of three-byte text under 2 MB', () => {
    const batches = splitIntoBatches(
      Array.from({ length: 200 }, () => createContactMutation({ notes: '€'.repeat(10_000) })),
    );

    expect(Math.max(...batches.map((batch) => Buffer.byteLength(JSON.stringify(batch))))).toBeLessThan(
      2_000_000,
    );
  });
});
