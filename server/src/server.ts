import type { RequestListener } from 'node:http';
import { assertRowSecurityActive } from './db/transactions.ts';
import type { Dependencies } from './dependencies.ts';
import { startListener } from './http/listener.ts';
import { startWorker } from './jobs/worker.ts';
import { logUnhandledConnectionErrors } from './processLifecycle.ts';

/** The app abandons a request after this time, and sends it again later. */
const DRAIN_TIMEOUT_MS = 15_000;

interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the pool. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  port: number,
): Promise<RunningServer> {
  await assertRowSecurityActive(dependencies.pool);
  logUnhandledConnectionErrors(dependencies.logger);
  const worker = await startWorker(dependencies);
  const listener = await startListener(app, port);

  return {
    port: listener.port,
    stopServer: async () => {
      await Promise.all([listener.stopListener(DRAIN_TIMEOUT_MS), worker.stop()]);
      await dependencies.pool.end();
    },
  };
}
