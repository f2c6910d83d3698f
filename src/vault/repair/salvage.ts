import * as v from 'valibot';

import { PAGE_BYTES, recordsOnPage, type SqliteRecord } from './sqliteRecords';
import { forEachInSlices } from '../../lib/slices';
import { IN_MEMORY, type Databases, type Sql, type SqlConnection } from '../../services/storage';
import { timeSchema } from '../model/entry';
import { connect, inTransaction } from '../storage/connect';
import { SEALED_COLUMNS } from '../storage/entryRows';
import { VAULT_FILE } from '../storage/fileNames';

const [text, integer, blob] = [v.string(), v.number(), v.instance(Uint8Array)];
const sealed = [text, integer, text, integer, blob, blob] as const;

// A page does not say which table it belongs to, so a record is known by its first columns.
const ENTRY = v.tuple(sealed);
const KEPT_VERSION = v.tuple([v.null(), text, ...sealed]);
const SLOT = v.tuple([text, blob]);
const META_COPY = v.tuple([blob, blob]);
const LIVE_ENTRY_IN_INDEX = v.tuple([timeSchema, text, integer]);

/** A database in memory with every row that the pages of the damaged vault file still hold. */
export async function openSalvage(databases: Databases): Promise<SqlConnection> {
  const file = await databases.read(VAULT_FILE);
  const length = Math.ceil(file.length / PAGE_BYTES);
  const pageNumbers = Array.from({ length }, (_, index) => index + 1);

  const connection = await connect(databases, IN_MEMORY);
  await inTransaction(connection, (sql) =>
    forEachInSlices(pageNumbers, async (number) => {
      for (const record of recordsOnPage(file, number)) await insert(sql, record);
    }),
  );
  return connection;
}

async function insert(sql: Sql, { rowId, values }: SqliteRecord): Promise<void> {
  if (v.is(ENTRY, values)) {
    const statement = `INSERT OR REPLACE INTO entries (${SEALED_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?)`;
    await sql.run(statement, values.slice(0, 6));
  } else if (v.is(KEPT_VERSION, values)) {
    await sql.run(
      `INSERT OR IGNORE INTO keptVersions (number, replacedAt, ${SEALED_COLUMNS})
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [rowId, ...values.slice(1, 8)],
    );
  } else if (v.is(SLOT, values)) {
    await sql.run('INSERT OR IGNORE INTO slots VALUES (?, ?)', values.slice(0, 2));
  } else if (v.is(META_COPY, values)) {
    await sql.run('INSERT INTO metaCopy VALUES (?, ?)', values.slice(0, 2));
  } else if (v.is(LIVE_ENTRY_IN_INDEX, values)) {
    // Unless the entry's own row is found too, this empty one shows it as damaged.
    const statement = `INSERT OR IGNORE INTO entries (${SEALED_COLUMNS}) VALUES (?2, 0, ?1, 0, x'', x'')`;
    await sql.run(statement, values.slice(0, 2));
  }
}
