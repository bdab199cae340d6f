import { run, type Runner, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { createWorkerLogger } from '../logger.ts';
import { ACCOUNT_CRONTAB, createAccountJobs } from '../modules/account/jobs.ts';
import { CAMPAIGNS_CRONTAB, createCampaignsJobs } from '../modules/campaigns/jobs.ts';

const JOB_CONCURRENCY = 3;

export function createTaskList(dependencies: Dependencies): TaskList {
  return { ...createAccountJobs(dependencies), ...createCampaignsJobs(dependencies) };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    crontab: [ACCOUNT_CRONTAB, CAMPAIGNS_CRONTAB].join('\n'),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Fires the jobs' abort signal as soon as the worker is asked to stop.
    gracefulShutdownAbortTimeout: 0,
  });
}
