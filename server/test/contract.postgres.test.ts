import { describeContract } from './contract';
import { openTestDatabase } from './testDatabase';
import { createPostgresStore } from '../src/postgres/store';

describeContract(createPostgresStore(openTestDatabase()));
