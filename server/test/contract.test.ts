import { newMemoryStore } from './apps';
import { describeContract } from './contract';

describeContract(newMemoryStore());
