import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { assertRowSecurityActive } from './db/transactions.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';

export interface RunningServer {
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
  const worker = await startWorker(dependencies);
  const httpServer = createServer(app).listen(port);
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    stopServer: async () => {
      await Promise.all([promisify(httpServer.close.bind(httpServer))(), worker.stop()]);
      await dependencies.pool.end();
    },
  };
}
