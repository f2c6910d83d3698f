import { createQueue, type Queue } from '../../lib/queue';
import type { Databases, Sql } from '../../services/storage';
import { inTransaction, isCorruption } from '../storage/connect';

/** `piece` is a part's index, or the word "thumbnail". */
const SCHEMA = 'CREATE TABLE IF NOT EXISTS pieces (piece PRIMARY KEY, sealed BLOB NOT NULL)';

/**
 * Each file is a small SQLite database of its own. So a bad page costs one file and no entry, a
 * save never waits behind a photo, and erasing gives the space back, also on a full disk. Plain
 * files would not do, because expo-file-system cannot flush them to the disk.
 */
export interface FileFolder {
  /** Those of empty and half-written files too. */
  listIds(): Promise<string[]>;
  /** Null when nothing of the file is there, or its database is damaged. */
  read<Result>(id: string, work: (sql: Sql) => Promise<Result>): Promise<Result | null>;
  /** Runs the work in one transaction. */
  write<Result>(id: string, work: (sql: Sql) => Promise<Result>): Promise<Result>;
  erase(ids: string[]): Promise<void>;
}

export function createFileFolder(databases: Databases): FileFolder {
  const queues = new Map<string, Queue>();
  /** Kept until the folder changes, since a sweep follows every save and listing blocks a phone. */
  let listing: Promise<string[]> | null = null;

  function inTurn<Result>(id: string, job: () => Promise<Result>): Promise<Result> {
    const enqueue = queues.get(id) ?? createQueue();
    queues.set(id, enqueue);
    return enqueue(job);
  }

  function connected<Result>(id: string, work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return inTurn(id, async () => {
      const connection = await databases.open(`${id}.db`);
      return work(connection).finally(connection.close);
    });
  }

  function forgetListing(): void {
    listing = null;
  }

  function listIds(): Promise<string[]> {
    listing ??= databases.list().then((names) => [...new Set(names.map(idIn))]);
    listing.catch(forgetListing);
    return listing;
  }

  async function erase(ids: string[]): Promise<void> {
    const doomed = new Set(ids);
    // A write that was cut short leaves a journal beside its database.
    for (const name of await databases.list()) {
      if (doomed.has(idIn(name))) await inTurn(idIn(name), () => databases.remove(name));
    }
  }

  return {
    listIds,

    read: (id, work) =>
      connected(id, work).catch((error: unknown) => {
        if (isCorruption(error)) return null;
        throw error;
      }),

    write: (id, work) =>
      connected(id, (connection) =>
        inTransaction(connection, async (sql) => {
          await sql.exec(SCHEMA);
          return work(sql);
        }),
      ).finally(forgetListing),

    erase: (ids) => erase(ids).finally(forgetListing),
  };
}

function idIn(name: string): string {
  return name.replace(/\.db(-journal)?$/, '');
}
