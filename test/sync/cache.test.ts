import { createTestContact, createTestRecords } from '../support/factories';
import { createPullPage, listContactNames, startEngine } from './engineSetup';

const marc = createTestContact({ id: '00000000-0000-4000-8000-000000000001', name: 'Marc' });
const ines = createTestContact({ id: '00000000-0000-4000-8000-000000000002', name: 'Inès' });

function startEngineWithContact() {
  return startEngine(createTestRecords({ contacts: [marc] }));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('serves the records offline after a restart', async () => {
  const { server, restartEngine } = await startEngineWithContact();
  server.isReachable = false;

  expect(listContactNames((await restartEngine()).getRecords())).toEqual(['Marc']);
});

it('writes only the changed chunk, then the cursor', async () => {
  const { engine, api, storage } = await startEngineWithContact();
  jest.spyOn(api, 'pullChanges').mockResolvedValue(createPullPage({ contacts: [ines] }));
  const multiSet = jest.spyOn(storage, 'multiSet');

  await engine.runSync();

  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key.split('/cache/')[1]))).toEqual(
    ['contacts/2/0', 'metadata'],
  );
});

it('keeps the identity of the records after an empty pull', async () => {
  const { engine, api } = await startEngineWithContact();
  const records = engine.getRecords();
  jest.spyOn(api, 'pullChanges').mockResolvedValue(createPullPage());

  await engine.runSync();

  expect(engine.getRecords()).toBe(records);
});

it('publishes no page of a pull that fails before its last page', async () => {
  const { engine, api } = await startEngineWithContact();
  jest
    .spyOn(api, 'pullChanges')
    .mockResolvedValueOnce(createPullPage({ contacts: [ines] }, { hasMore: true }))
    .mockRejectedValue(new Error('timeout'));

  await engine.runSync();

  expect(listContactNames(engine.getRecords())).toEqual(['Marc']);
});

it('replaces the stored records when the server requires a reset', async () => {
  const { engine, api, server, restartEngine } = await startEngineWithContact();
  jest
    .spyOn(api, 'pullChanges')
    .mockResolvedValueOnce(createPullPage({ contacts: [ines] }, { resetRequired: true }));

  await engine.runSync();

  server.isReachable = false;
  expect(listContactNames((await restartEngine()).getRecords())).toEqual(['Inès']);
});

describe('with full storage', () => {
  async function pullWithFullStorage() {
    const setup = await startEngineWithContact();
    jest
      .spyOn(setup.api, 'pullChanges')
      .mockResolvedValueOnce(createPullPage({ contacts: [ines] }))
      .mockResolvedValue(createPullPage());
    jest.spyOn(setup.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await setup.engine.runSync();
    return setup;
  }

  it('still shows the pulled records', async () => {
    const { engine } = await pullWithFullStorage();

    expect(listContactNames(engine.getRecords())).toEqual(['Marc', 'Inès']);
  });

  it('stores the pulled records in the next cycle that has space', async () => {
    const { engine, restartEngine } = await pullWithFullStorage();

    await engine.runSync();

    expect(listContactNames((await restartEngine()).getRecords())).toEqual(['Marc', 'Inès']);
  });
});

describe('with a corrupt chunk', () => {
  async function corruptChunk() {
    const setup = await startEngineWithContact();
    setup.storage.items.set(setup.listStorageKeys('/cache/contacts/')[0], '[{"id":');
    return setup;
  }

  it('rebuilds the cache with a full pull', async () => {
    const { api, restartEngine } = await corruptChunk();
    const pullChanges = jest.spyOn(api, 'pullChanges');

    await restartEngine();

    expect(pullChanges.mock.calls).toEqual([[null]]);
  });

  it('does not show an empty account while offline', async () => {
    const { server, restartEngine } = await corruptChunk();
    server.isReachable = false;

    expect((await restartEngine()).store.getState().records).toBeNull();
  });
});

describe('with a chunk of more than 2 MB', () => {
  const contacts = Array.from({ length: 100 }, (_, index) =>
    createTestContact({
      id: `${String(index).padStart(8, '0')}-0000-4000-8000-000000000001`,
      notes: '€🏡'.repeat(3_333),
    }),
  );

  it('writes no value that Android cannot read back', async () => {
    const { storage } = await startEngine(createTestRecords({ contacts }));

    expect(Math.max(...[...storage.items.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
      2_000_000,
    );
  });

  it('serves every record offline after a restart', async () => {
    const { server, restartEngine } = await startEngine(createTestRecords({ contacts }));
    server.isReachable = false;

    expect((await restartEngine()).getRecords().contacts.size).toBe(100);
  });

  it('does not restore deleted records after the chunk shrinks', async () => {
    const { engine, api, server, restartEngine } = await startEngine(createTestRecords({ contacts }));
    const deletions = contacts.slice(1).map(({ id }) => ({ collection: 'contacts', id }));
    jest.spyOn(api, 'pullChanges').mockResolvedValueOnce(createPullPage({}, { deletions }));

    await engine.runSync();

    server.isReachable = false;
    expect((await restartEngine()).getRecords().contacts.size).toBe(1);
  });
});
