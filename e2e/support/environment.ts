import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}
