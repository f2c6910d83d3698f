import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { WrittenBackup } from '../backup/automatic/ledger';
import { backupsUnderOldPasswords, readSetUp, type SetUp } from '../backup/automatic/setUp';
import { BackupError } from '../backup/backupFile';
import { createQueue, type Queue } from '../lib/queue';
import { VaultLockedError } from '../security/vaultKey';
import { FolderError, type FolderProblem } from '../services/folders';
import type { Services } from '../services/services';
import { VaultDamagedError } from '../vault/storage/database';

/** A burst of changes shares one backup. */
export const BACKUP_DELAY_MS = 3000;

export type AutoBackupProblem = FolderProblem | 'setUpAgain' | 'tooLarge' | 'failed';

export interface AutoBackupState {
  /** False from a lock until the set-up has been read again. */
  isKnown: boolean;
  isOn: boolean;
  /** Why the last run made no backup. */
  problem: AutoBackupProblem | null;
  folderName: string | null;
  followsMasterPassword: boolean;
  last: WrittenBackup | null;
  lastUnderOldPassword: WrittenBackup | null;
  /** An entry or a file cannot be read, so no backup is removed. */
  keepsAll: boolean;
}

type Run = (setUp: SetUp) => Promise<Pick<AutoBackupState, 'keepsAll'>>;

/** How automatic backups stand, and when they run. */
export interface AutoBackupStore extends ReadableStore<AutoBackupState> {
  /** Hands the set-up to `work`, if this phone may use it. Never rejects: false unless it finished. */
  run(work: Run): Promise<boolean>;
  betweenRuns: Queue;
  /** Runs `work` shortly, unless backups are off or a run is waiting already. */
  schedule(work: Run): void;
  /** Starts the waiting run as soon as the one under way has ended. */
  hurry(): void;
  noteTurnedOff(): void;
}

const EMPTY: AutoBackupState = {
  isKnown: false,
  isOn: false,
  problem: null,
  folderName: null,
  followsMasterPassword: false,
  last: null,
  lastUnderOldPassword: null,
  keepsAll: false,
};

export function createAutoBackupStore(
  { timers }: Pick<Services, 'timers'>,
  { session, settings }: { session: SessionStore; settings: SettingsStore },
): AutoBackupStore {
  const store = createSecretStore(session, EMPTY);
  const enqueue = createQueue();
  let waiting: Run | null = null;

  async function load(): Promise<SetUp | null> {
    const { database, key } = session.vault();
    const setUp = await database.read((sql) => readSetUp(sql, key));
    store.setState({
      isKnown: true,
      // The settings remember a set-up that damage has taken, so backups never stop unnoticed.
      isOn: setUp !== null || isOnInSettings(),
      folderName: setUp?.folderName ?? null,
      followsMasterPassword: Boolean(setUp?.masterSalt),
      last: setUp?.ledger.backups.at(-1) ?? null,
      lastUnderOldPassword: (setUp && backupsUnderOldPasswords(setUp).at(-1)) ?? null,
    });
    return setUp;
  }

  function isOnInSettings(): boolean {
    return settings.getState().autoBackupPhoneId !== null;
  }

  /** Another phone's subfolder is not ours to prune, and a former password may be forgotten. */
  function isUsable({ masterSalt, phoneId }: SetUp): boolean {
    const hasCurrentPassword = masterSalt === null || masterSalt === session.meta().salt;
    return hasCurrentPassword && phoneId === settings.getState().autoBackupPhoneId;
  }

  async function run(work: Run): Promise<boolean> {
    try {
      const setUp = await load();
      if (setUp && isUsable(setUp)) {
        const { keepsAll } = await work(setUp).finally(load);
        store.setState({ keepsAll, problem: null });
        return true;
      }
      store.setState(({ isOn }) => ({ problem: isOn ? 'setUpAgain' : null }));
    } catch (error) {
      // The next unlock makes up for the one, and the other has a notice of its own.
      if (error instanceof VaultLockedError || error instanceof VaultDamagedError) return false;
      const isOn = isOnInSettings();
      store.setState({ isKnown: true, isOn, problem: isOn ? problemOf(error) : null });
    }
    return false;
  }

  function schedule(work: Run): void {
    if (waiting || !isOnInSettings()) return;
    waiting = work;
    timers.after(BACKUP_DELAY_MS, hurry);
  }

  function hurry(): void {
    void enqueue(async () => {
      const work = waiting;
      waiting = null;
      if (work) await run(work);
    });
  }

  return {
    ...store,
    run: (work) => enqueue(() => run(work)),
    betweenRuns: enqueue,
    schedule,
    hurry,
    noteTurnedOff: () => store.setState({ ...EMPTY, isKnown: true }),
  };
}

export function problemOf(error: unknown): AutoBackupProblem {
  if (error instanceof FolderError) return error.reason;
  return error instanceof BackupError && error.reason === 'tooLarge' ? 'tooLarge' : 'failed';
}
