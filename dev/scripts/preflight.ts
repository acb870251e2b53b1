import { once } from 'node:events';
import { createServer } from 'node:net';

import { DatabaseError } from 'pg';
import which from 'which';

import { createDatabaseClient } from '../../scripts/database';

const DATABASE_MISSING_CODE = '3D000';

export async function checkCargo(): Promise<void> {
  if (await which('cargo', { nothrow: true })) return;
  throw new Error('cargo is not on PATH: install Rust 1.95 or later from https://rustup.rs.');
}

/** A missing database passes, because the dev binary creates it. */
export async function checkDatabase(databaseUrl: string): Promise<void> {
  const client = createDatabaseClient(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (error instanceof DatabaseError && error.code === DATABASE_MISSING_CODE) return;
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): ` +
        'start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/vikha_dev.',
    );
  } finally {
    await client.end();
  }
}

export async function checkPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use: stop the program that holds it (\`lsof -i :${port}\` names it).`);
  }
  await once(server.close(), 'close');
}
