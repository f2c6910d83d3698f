import type { CoreStores } from './coreStores';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { createRecentlyDeletedStore, type RecentlyDeletedStore } from './recentlyDeletedStore';
import { createReminders, type Reminders } from './reminders';
import type { Services } from '../services/services';

export interface CareFeature {
  history: HistoryStore;
  practice: PracticeStore;
  recentlyDeleted: RecentlyDeletedStore;
  reminders: Reminders;
}

export function createCareFeature(services: Services, core: CoreStores): CareFeature {
  const history = createHistoryStore(services, core);
  return {
    history,
    practice: createPracticeStore(services, core),
    recentlyDeleted: createRecentlyDeletedStore(services, { ...core, history }),
    reminders: createReminders(services, core),
  };
}
