import { describeContract } from './contract';
import { openTestDatabase } from './testDatabase';
import { createPostgresStore } from '../src/postgres/store';

const database = openTestDatabase();

describeContract(createPostgresStore(database), {
  async setFileUsage(vaultId, { partCount, partBytes }) {
    const statement = 'UPDATE spaces SET part_count = $2, part_bytes = $3 WHERE key = sha256($1)';
    await database.query(statement, [vaultId, partCount, partBytes]);
  },
});
