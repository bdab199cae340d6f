import { SyncScheduler } from '@/sync/SyncScheduler';
import { createApiError } from '../support/FakeApi';
import { createContactRequest, listContactNames, startEngine } from './engineSetup';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});
afterEach(() => {
  jest.restoreAllMocks();
});

it('runs one further cycle for all the requests made during a cycle', async () => {
  const startTimes = [];
  const scheduler = new SyncScheduler(() => {
    startTimes.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 1_000, true));
  });
  scheduler.requestCycle();
  await jest.advanceTimersByTimeAsync(1);

  scheduler.requestCycle();
  scheduler.requestCycle();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 1_000]);
});

it('doubles the retry delay up to one minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startSeconds = [];
  const scheduler = new SyncScheduler(async () => {
    startSeconds.push(Date.now() / 1_000);
    return false;
  });

  await scheduler.requestCycle();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('syncs on reconnect without waiting for the retry delay', async () => {
  const { engine, server } = await startEngine();
  server.isReachable = false;
  await engine.submitMutations([createContactRequest('Marc')]);
  await engine.runSync();

  server.isReachable = true;
  engine.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listContactNames(server.records)).toEqual(['Marc']);
});

it('reports a repeated server error once', async () => {
  const { engine, api, reportError } = await startEngine();
  jest.spyOn(api, 'pullChanges').mockRejectedValue(createApiError(500, 'internal_error'));

  await engine.runSync();
  await engine.runSync();

  expect(reportError).toHaveBeenCalledTimes(1);
});

it('does not report a lost connection', async () => {
  const { engine, server, reportError } = await startEngine();
  server.isReachable = false;

  await engine.runSync();

  expect(reportError).not.toHaveBeenCalled();
});

it('stays offline when the connection is lost while a cycle saves the cache', async () => {
  const { engine, storage } = await startEngine();
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async () => engine.setConnected(false));

  await engine.runSync();

  expect(engine.store.getState().isOnline).toBe(false);
});
