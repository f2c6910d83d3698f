import { statusesOf, times, vaultOn } from './client';
import { startPgBouncer } from './pgBouncer';
import { newBlob, newFileId, newPart } from './samples';
import { startServerProcess } from './serverProcess';
import { createThrowawaySchema } from './throwawaySchema';
import { createApi } from '../../src/services/device/api';
import { connect } from '../src/postgres/connect';
import { createDatabase } from '../src/postgres/database';

const describeWithPgBouncer = process.env.PGBOUNCER ? describe : describe.skip;

const READ_SETTINGS = `
  SELECT current_setting('statement_timeout') AS statement,
         current_setting('idle_in_transaction_session_timeout') AS idle,
         current_setting('enable_bitmapscan') AS bitmaps`;

describeWithPgBouncer('behind PgBouncer in transaction mode', () => {
  let schema;
  let pgBouncer;
  let database;
  let servers;

  beforeEach(async () => {
    schema = await createThrowawaySchema();
    pgBouncer = await startPgBouncer(schema);
    database = createDatabase(pgBouncer.url);
    servers = [];
  });

  afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.close();
    await pgBouncer.stop();
    await schema.drop();
  });

  async function start() {
    const server = await startServerProcess({ DATABASE_URL: pgBouncer.url });
    servers.push(server);
    return createApi(server.url);
  }

  async function askAsAnotherClient(sql) {
    const client = await connect(pgBouncer.url);
    return (await client.query(sql).finally(() => client.end())).rows;
  }

  it('a blob is stored and comes back', async () => {
    const vault = vaultOn(await start());
    const blob = newBlob();

    await vault.put(blob);

    expect(await vault.firstPage()).toEqual([blob]);
  });

  it('a part is stored and comes back', async () => {
    const vault = vaultOn(await start());
    const [id, part] = [newFileId(), newPart()];

    await vault.putPart(id, 0, part);

    expect((await vault.getPart(id, 0)).body).toEqual(part);
  });

  it('more processes than the pool has connections start at once on an empty database', async () => {
    const apis = await Promise.all(times(3, start));

    const responses = await Promise.all(apis.map((api) => vaultOn(api).put(newBlob())));

    expect(statusesOf(responses)).toEqual([204, 204, 204]);
  });

  it('a statement has its timeouts', async () => {
    expect(await database.query(READ_SETTINGS)).toMatchObject([{ statement: '4s', idle: '4s' }]);
  });

  it("the server's settings do not reach other clients", async () => {
    const before = await askAsAnotherClient(READ_SETTINGS);

    await Promise.all(times(4, () => database.query('SELECT 1')));

    expect(await askAsAnotherClient(READ_SETTINGS)).toEqual(before);
  });
});
