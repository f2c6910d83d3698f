export type ImportErrorReason =
  | 'accountLocked'
  | 'argon2'
  | 'brokenQuotes'
  | 'damaged'
  | 'emptyFile'
  | 'keePassDatabase'
  | 'needsPassword'
  | 'noHeader'
  | 'notUtf8'
  | 'ownBackup'
  | 'pgp'
  | 'tooLarge'
  | 'tooManyItems'
  | 'unknownFile'
  | 'workbook'
  | 'wrongPassword';

/** Carries a reason and nothing else, because a parser's own message can quote a secret. */
export class ImportError extends Error {
  readonly reason: ImportErrorReason;

  constructor(reason: ImportErrorReason) {
    super(reason);
    this.name = 'ImportError';
    this.reason = reason;
  }
}

/** Runs a library's parser, and replaces whatever it throws. */
export function orDamaged<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch {
    throw new ImportError('damaged');
  }
}
