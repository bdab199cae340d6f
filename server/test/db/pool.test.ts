import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.ts';
import { createPool } from '../../src/db/pool.ts';
import { createLogger } from '../../src/logger.ts';

const databaseUrl = new URL(await createTemporaryDatabase());
databaseUrl.searchParams.set('options', '-c TimeZone=Asia/Kolkata');
const pool = createPool(databaseUrl.href, createLogger('silent'));

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl.href);
});

it.each(['2027-01-08T09:30:00.000Z', '2027-01-08T09:30:00.250Z'])(
  'reads %s unchanged when the address sets another time zone',
  async (timestamp) => {
    const { rows } = await pool.query('SELECT $1::timestamptz AS timestamp', [timestamp]);

    expect(rows).toEqual([{ timestamp }]);
  },
);
