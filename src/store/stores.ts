import { createBackupFeature, type BackupFeature } from './backupFeature';
import { createCareFeature, type CareFeature } from './careFeature';
import { createCoreStores, type CoreStores } from './coreStores';
import { createEditorStore, type EditorStore } from './editorStore';
import { createLanguageStore, type LanguageStore } from './languageStore';
import { createSyncFeature, type SyncFeature } from './syncFeature';
import type { Services } from '../services/services';

export interface Stores extends CoreStores, BackupFeature, CareFeature, SyncFeature {
  editor: EditorStore;
  language: LanguageStore;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  return {
    ...core,
    ...createBackupFeature(services, core),
    ...createCareFeature(services, core),
    ...createSyncFeature(services, core),
    editor: createEditorStore(services, core),
    language: createLanguageStore(services, core),
  };
}

/** Does what must come before the first screen. The session's phase then says which that is. */
export async function startStores(stores: Stores): Promise<void> {
  await Promise.all([stores.settings.load(), stores.biometrics.refreshSupport()]);
  await stores.language.apply();
  // Not awaited, so that a slow app store never delays unlocking.
  void stores.plan.refresh();
  await stores.session.start();
}
