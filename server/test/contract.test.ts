import { describeContract } from './contract';
import { createMemoryStore, emptyTables } from '../../test/memorySyncStore';
import { spaceKeyOf } from '../src/keys';

const tables = emptyTables();

describeContract(createMemoryStore(tables), {
  async setFileUsage(vaultId, usage) {
    Object.assign(tables.spaces.get(spaceKeyOf(vaultId)), usage);
  },
});
