import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';

import type { ThrowawaySchema } from './throwawaySchema';

export interface PgBouncer {
  url: string;
  stop(): Promise<void>;
}

/** Runs the program at PGBOUNCER on loopback, in transaction mode, in front of one schema. */
export async function startPgBouncer(schema: ThrowawaySchema): Promise<PgBouncer> {
  const port = await freePort();
  const folder = await mkdtemp(path.join(tmpdir(), 'innerpocket-pgbouncer-'));
  const file = path.join(folder, 'pgbouncer.ini');
  await writeFile(file, configuration(schema, port));

  // PgBouncer refuses to run as root.
  const user = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  const child = spawn(process.env.PGBOUNCER, [...user, file]);
  const closed = once(child, 'close').finally(() => rm(folder, { recursive: true }));
  let output = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (chunk) => {
      output += chunk;
      if (output.includes('process up')) resolve();
    });
    closed.then(() => reject(new Error(`PgBouncer exited: ${output}`)), reject);
  });

  return {
    url: `postgres://anyone@127.0.0.1:${port}/pooled`,
    async stop() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}

/** The pool is small, so that clients take turns on its connections. */
function configuration(schema: ThrowawaySchema, listenPort: number): string {
  const { host, port, database, user, password } = new Client(schema.url);
  const login = password ? `user=${user} password='${password}'` : `user=${user}`;
  return `
[databases]
pooled = host=${host} port=${port} dbname=${database} ${login} connect_query='SET search_path = ${schema.name}'

[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = any
pool_mode = transaction
default_pool_size = 2
server_round_robin = 1
`;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
