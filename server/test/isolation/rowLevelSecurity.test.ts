import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.ts';
import { seedDatabase } from '../../dev/seed/seedDatabase.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createPool } from '../../src/db/pool.ts';
import {
  assertRowSecurityActive,
  runCrossOwnerTransaction,
  runOwnerSnapshot,
  runOwnerTransaction,
} from '../../src/db/transactions.ts';
import { startTestServer } from '../support/testServer.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const FOREIGN_KEY_VIOLATION = '23503';

const server = await startTestServer();
const { pool: configuredPool, logger } = server.dependencies;
const {
  rows: [configuredLogin],
} = await configuredPool.query(
  `SELECT rolsuper AS "isSuperuser", rolsuper OR rolcreaterole AS "canCreateRoles"
   FROM pg_roles WHERE rolname = current_user`,
);

async function connectConfiguredLogin() {
  return { pool: configuredPool };
}

/** Creates a login that has only CREATEDB, and a migrated database that it owns. */
async function connectPlainLogin() {
  const name = `keyfolk_test_${randomUUID().replaceAll('-', '')}`;
  const password = randomUUID();
  const databaseUrl = Object.assign(new URL(server.databaseUrl), {
    username: name,
    password,
    pathname: name,
  }).toString();
  await configuredPool.query(`CREATE ROLE ${name} LOGIN CREATEDB PASSWORD '${password}'`);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  return {
    pool,
    dropLogin: async () => {
      await pool.end();
      await dropDatabase(databaseUrl);
      await configuredPool.query(`DROP ROLE ${name}`);
    },
  };
}

/** Returns the distinct owner ids that `client` can read in any table. */
async function selectVisibleOwnerIds(client) {
  const { rows: tables } = await client.query(
    `SELECT table_name FROM information_schema.columns WHERE table_schema = 'keyfolk' AND column_name = 'owner_id'`,
  );
  const queries = tables.map((table) => `SELECT owner_id FROM keyfolk.${table.table_name}`);
  const { rows } = await client.query(['SELECT id FROM keyfolk.profiles', ...queries].join(' UNION '));
  return rows.map(({ id }) => id);
}

function defineIsolationTests(connectLogin) {
  let pool;
  let dropLogin;
  let ownerId;
  let foreignContact;

  beforeAll(async () => {
    ({ pool, dropLogin } = await connectLogin());
    await seedDatabase({ ...server.dependencies, pool });
    ownerId = (await pool.query(`SELECT id FROM keyfolk.profiles WHERE subject = 'free'`)).rows[0].id;
    foreignContact = (
      await pool.query('SELECT id, owner_id FROM keyfolk.contacts WHERE owner_id <> $1 LIMIT 1', [ownerId])
    ).rows[0];
  });

  afterAll(() => dropLogin?.());

  function queryAsOwner(sql, values) {
    return runOwnerTransaction(pool, ownerId, ({ client }) => client.query(sql, values));
  }

  it.each([
    ['transaction', runOwnerTransaction],
    ['snapshot', runOwnerSnapshot],
  ])('returns no foreign row to an owner %s without an owner filter', async (_description, runAsOwner) => {
    expect(await runAsOwner(pool, ownerId, ({ client }) => selectVisibleOwnerIds(client))).toEqual([ownerId]);
  });

  it('updates only the 74 contacts of the owner without an owner filter', async () => {
    expect((await queryAsOwner(`UPDATE keyfolk.contacts SET notes = ''`)).rowCount).toBe(74);
  });

  it('deletes no foreign row', async () => {
    expect((await queryAsOwner('DELETE FROM keyfolk.profiles WHERE id <> $1', [ownerId])).rowCount).toBe(0);
  });

  it('refuses to insert a row for another owner', async () => {
    const insertion = queryAsOwner('INSERT INTO keyfolk.applied_mutations (owner_id, id) VALUES ($1, $2)', [
      foreignContact.owner_id,
      randomUUID(),
    ]);

    await expect(insertion).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
  });

  it('refuses a reference to a foreign row', async () => {
    const update = queryAsOwner('UPDATE keyfolk.contacts SET referrer_contact_id = $1', [foreignContact.id]);

    await expect(update).rejects.toMatchObject({ code: FOREIGN_KEY_VIOLATION });
  });

  it('returns no row to the restricted role without an owner id', async () => {
    const ownerIds = await runCrossOwnerTransaction(pool, async (client) => {
      await client.query('SET LOCAL ROLE pg_database_owner');
      return selectVisibleOwnerIds(client);
    });

    expect(ownerIds).toEqual([]);
  });

  it('passes the start-up assertion', async () => {
    await expect(assertRowSecurityActive(pool)).resolves.toBeUndefined();
  });
}

describe(`with the configured login: isSuperuser=${configuredLogin.isSuperuser}`, () => {
  defineIsolationTests(connectConfiguredLogin);
});

describe.runIf(configuredLogin.canCreateRoles)('with a plain CREATEDB login', () => {
  defineIsolationTests(connectPlainLogin);
});

it('enables row-level security on every table', async () => {
  const { rows } = await configuredPool.query(
    `SELECT tablename, rowsecurity FROM pg_tables WHERE schemaname = 'keyfolk'`,
  );

  expect(rows).toContainEqual({ tablename: 'contacts', rowsecurity: true });
  expect(rows.filter((row) => !row.rowsecurity)).toEqual([]);
});

it('fails the start-up assertion for a table without row-level security', async () => {
  await configuredPool.query('CREATE TABLE keyfolk.unprotected (owner_id uuid)');
  onTestFinished(() => configuredPool.query('DROP TABLE keyfolk.unprotected'));

  await expect(assertRowSecurityActive(configuredPool)).rejects.toThrow('tables=unprotected');
});
