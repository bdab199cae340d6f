/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored so that the shutdown can finish. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}

/** Reports a start-up failure on one line. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(error.message || `Start-up failed: code=${error.code}`);
  process.exit(1);
}
