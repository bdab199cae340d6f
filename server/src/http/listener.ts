import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

interface HttpListener {
  port: number;
  /** Refuses new connections, waits up to `timeoutMs` for the requests in progress, then closes every connection. */
  stopListener: (timeoutMs: number) => Promise<void>;
}

export async function startListener(app: RequestListener, port: number): Promise<HttpListener> {
  const activeResponses = new Set<ServerResponse>();
  const httpServer = createServer((request, response) => {
    activeResponses.add(response);
    response.on('close', () => activeResponses.delete(response));
    if (!httpServer.listening) response.setHeader('Connection', 'close');
    app(request, response);
  });
  await once(httpServer.listen(port), 'listening');

  async function waitForResponses(): Promise<void> {
    for (const response of activeResponses) await once(response, 'close');
  }

  async function stopListener(timeoutMs: number): Promise<void> {
    httpServer.close();
    for (const response of activeResponses) {
      if (!response.headersSent) response.setHeader('Connection', 'close');
    }
    await Promise.race([waitForResponses(), delay(timeoutMs, undefined, { ref: false })]);
    // `close` alone waits forever for a connection that has sent no request, such as a load balancer's spare one.
    httpServer.closeAllConnections();
  }

  return { port: (httpServer.address() as AddressInfo).port, stopListener };
}
