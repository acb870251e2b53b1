import { userInfo } from 'node:os';

import pg from 'pg';

// SQLx connects as the current user when the address names none; pg would look only at $USER.
pg.defaults.user = userInfo().username;

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/vikha_dev';

export function createDatabaseClient(databaseUrl: string): pg.Client {
  return new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
}

/** Returns the address of `databaseName` on the PostgreSQL server that holds the dev database. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

export async function runSql(databaseName: string, sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = createDatabaseClient(getDatabaseUrl(databaseName));
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}
