import { ReceiptQueue } from '@/features/plans/ReceiptQueue';
import { UserStorage } from '@/sync/UserStorage';
import { createTestProfile } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';

const PURCHASE = { transactionId: 'transaction-1', receipt: 'receipt-1' };

function createQueue(storage = new MemoryStorage()) {
  const postReceipt = jest.fn(async () => createTestProfile());
  const queue = new ReceiptQueue({
    storage: new UserStorage(storage, 'user-1'),
    postReceipt,
    reportError: jest.fn(),
  });
  return { queue, storage, postReceipt };
}

it('stores a receipt before posting it', async () => {
  const { queue, storage, postReceipt } = createQueue();
  let receiptsStoredDuringPost;
  postReceipt.mockImplementation(async () => {
    receiptsStoredDuringPost = [...storage.items.values()];
  });

  await queue.submitPurchase(PURCHASE);

  expect(receiptsStoredDuringPost).toEqual(['receipt-1']);
});

it('does not retry an applied receipt', async () => {
  const { queue } = createQueue();
  await queue.submitPurchase(PURCHASE);

  expect(await queue.retryPurchases()).toEqual([]);
});

it.each([
  [422, 'invalid_receipt'],
  [409, 'receipt_already_used'],
])('does not retry a receipt after %i %s', async (status, code) => {
  const { queue, postReceipt } = createQueue();
  postReceipt.mockRejectedValueOnce(createApiError(status, code));
  await queue.submitPurchase(PURCHASE);

  expect(await queue.retryPurchases()).toEqual([]);
});

it.each([
  [401, 'unauthorized'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [503, 'billing_unavailable'],
])('retries a receipt after %i %s and a restart', async (status, code) => {
  const { queue, storage, postReceipt } = createQueue();
  postReceipt.mockRejectedValueOnce(createApiError(status, code));
  await queue.submitPurchase(PURCHASE);
  const nextLaunch = createQueue(storage);

  await nextLaunch.queue.retryPurchases();

  expect(nextLaunch.postReceipt.mock.calls).toEqual([['receipt-1']]);
});

it('retries from memory a receipt that could not be stored', async () => {
  const { queue, storage, postReceipt } = createQueue();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  postReceipt.mockRejectedValueOnce(createApiError(500, 'internal_error'));
  await queue.submitPurchase(PURCHASE);

  expect(await queue.retryPurchases()).toMatchObject([{ status: 'applied' }]);
});
