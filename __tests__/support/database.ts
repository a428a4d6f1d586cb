import { sql } from 'kysely';
import { createTemporaryDatabase } from '@/dev/server/dev-databases';
import { createDatabase } from '@/server/database/database';
import { createPool } from '@/server/database/pool';

/** Creates an empty database, with a connection that belongs to no server. */
export async function openTemporaryDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = createDatabase(createPool({ DATABASE_URL: url, DATABASE_POOL_SIZE: 2 }));
  return { url, database, drop: () => database.destroy().then(drop) };
}

/** Simulates the passing of `interval`, such as "10 minutes", for every row of `table`. */
export function ageRows(database, table, interval, column = 'expires_at') {
  return database
    .updateTable(table)
    .set(column, sql`${sql.ref(column)} - ${interval}::interval`)
    .execute();
}

/** Returns the names of the tables that hold `text`, as text or as bytes. */
export async function findTablesContaining(database, text) {
  const pattern = `%${text}%`;
  const bytesPattern = `%${Buffer.from(text).toString('hex')}%`;
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.table(name)} as record
      where record::text like any (array[${pattern}, ${bytesPattern}])`.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Counts the queries that wait for a lock in this database. */
export async function countBlockedQueries(database) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length;
}
