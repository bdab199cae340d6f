import { expect } from 'vitest';

const BLOCKED_BACKENDS_SQL = 'SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))';

/**
 * Sends `request` while another transaction holds the lock of `agent`, and calls `injectFault` with the id of
 * the PostgreSQL backend that waits for it. Then releases the lock and returns the response.
 */
export async function interruptRequest({ pool, agent, request, injectFault }) {
  const client = await pool.connect();
  let pendingResponse;
  try {
    await client.query('BEGIN');
    const { rows } = await client.query(
      'SELECT pg_backend_pid() AS pid FROM keyfolk.profiles WHERE id = $1 FOR UPDATE',
      [agent.profile.id],
    );
    const findBlockedPid = async () => (await pool.query(BLOCKED_BACKENDS_SQL, [rows[0].pid])).rows[0]?.pid;
    // supertest sends a request only once it is awaited.
    pendingResponse = Promise.resolve(request);
    await expect.poll(findBlockedPid).toBeDefined();
    await injectFault(await findBlockedPid());
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
  return pendingResponse;
}
