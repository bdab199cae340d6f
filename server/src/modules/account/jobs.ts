import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../../dependencies.ts';

export const ACCOUNT_CRONTAB = '';

export function createAccountJobs(dependencies: Dependencies): TaskList {
  void dependencies;
  return {};
}
