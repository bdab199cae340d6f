import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../../dependencies.ts';

export const CAMPAIGNS_CRONTAB = '';

export function createCampaignsJobs(dependencies: Dependencies): TaskList {
  void dependencies;
  return {};
}
