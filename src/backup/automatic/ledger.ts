import * as v from 'valibot';

const writtenBackupSchema = v.object({
  name: v.string(),
  exportedAt: v.string(),
  entryCount: v.number(),
  /** Of the entries' versions. It tells whether the vault has changed since. */
  fingerprint: v.string(),
  fileIds: v.array(v.string()),
  passwordNumber: v.number(),
  /** How many of its entries and files the backup after it lacked. */
  lostAfter: v.optional(v.number(), 0),
});

export const ledgerSchema = v.object({
  /** Those that were read back, in the order in which they were written. */
  backups: v.array(writtenBackupSchema),
  /** The entries in the last of them. */
  lastEntryIds: v.optional(v.array(v.string()), []),
  /** The files in `files/` that were read back. */
  fileIds: v.array(v.string()),
  /** When one run last read all of them. */
  filesReadAt: v.optional(v.nullable(v.string()), null),
  /** Names and file IDs that were noted before a write, and may be half written. */
  begun: v.array(v.string()),
});

export type WrittenBackup = v.InferOutput<typeof writtenBackupSchema>;

/** What this device has put in its subfolder. Nothing else there is ever removed. */
export type Ledger = v.InferOutput<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = {
  backups: [],
  lastEntryIds: [],
  fileIds: [],
  filesReadAt: null,
  begun: [],
};
