import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { afterAll, expect } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { startTestIssuer, TEST_CLIENT_ID } from './testIssuer.ts';

function waitForPort({ logLines, errorOutput }) {
  return new Promise((resolve, reject) => {
    logLines.on('line', (line) => {
      const { msg, port } = JSON.parse(line);
      if (msg === 'server listening') resolve(port);
    });
    errorOutput.then((text) => reject(new Error(`server exited before listening: stderr=${text}`)));
  });
}

/**
 * Returns functions that run `src/index.ts` in a child process, on the database of `testServer` and on the
 * system clock. A process that still runs after the last test of the file is killed.
 */
export async function configureProductionEntry(testServer) {
  const issuer = await startTestIssuer();
  const environment = {
    ...process.env,
    DATABASE_URL: testServer.databaseUrl,
    PORT: '0',
    PUBLIC_URL: testServer.dependencies.publicUrl,
    OIDC_ISSUER: issuer.url,
    OIDC_CLIENT_ID: TEST_CLIENT_ID,
    SMTP_URL: testServer.dependencies.smtpUrl,
    MAIL_FROM: testServer.dependencies.mailFromAddress,
  };
  const children = [];
  afterAll(() => {
    for (const child of children) child.kill('SIGKILL');
  });

  function spawnProcess(environmentOverrides) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
      cwd: new URL('../..', import.meta.url),
      env: { ...environment, ...environmentOverrides },
    });
    children.push(child);
    const logEntries = [];
    const logLines = createInterface({ input: child.stdout });
    logLines.on('line', (line) => logEntries.push(JSON.parse(line)));
    return {
      logLines,
      logEntries,
      errorOutput: readText(child.stderr),
      exitCode: once(child, 'close').then(([code]) => code),
      sendSignal: (signal) => child.kill(signal),
      waitForLogEntry: (fields) =>
        expect.poll(() => logEntries).toContainEqual(expect.objectContaining(fields)),
    };
  }

  /** Resolves once the process listens, with the process and a client of its API. */
  async function startProcess(environmentOverrides) {
    const serverProcess = spawnProcess(environmentOverrides);
    const port = await waitForPort(serverProcess);
    const client = createApiClient(`http://127.0.0.1:${port}`, (sub) => issuer.createIdToken({ sub }));
    return { ...serverProcess, ...client, port };
  }

  return { issuer, spawnProcess, startProcess };
}
