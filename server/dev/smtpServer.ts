import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface LocalSmtpServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startSmtpServer(options: SMTPServerOptions, port = 0): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
  });
  smtpServer.on('error', (error) => console.warn(`local SMTP server error: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Starts an SMTP server that saves each message as an `.eml` file and delivers nothing. */
export async function startFileSmtpServer(outputDirectory: string): Promise<LocalSmtpServer> {
  await mkdir(outputDirectory, { recursive: true });
  return startSmtpServer({
    onData: (stream, _session, callback) => {
      writeFile(join(outputDirectory, `${Date.now()}-${randomUUID()}.eml`), stream).then(
        () => callback(),
        callback,
      );
    },
  });
}
