import type { CoreStores } from './coreStores';
import type { Services } from '../services/services';

export type CareFeature = object;

export function createCareFeature(_services: Services, _core: CoreStores): CareFeature {
  return {};
}
