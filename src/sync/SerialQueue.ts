/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runOperation<T>(operation: () => Promise<T> | T): Promise<T> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
