export type ImportErrorReason =
  | 'accountLocked'
  | 'brokenQuotes'
  | 'damaged'
  | 'emptyFile'
  | 'encryptedNotes'
  | 'keePassDatabase'
  | 'keePassUnsupported'
  | 'needsKey'
  | 'needsPassword'
  | 'notUtf8'
  | 'ownBackup'
  | 'pdf'
  | 'pgp'
  | 'picture'
  | 'rtf'
  | 'tooLarge'
  | 'tooManyItems'
  | 'tooMuchWork'
  | 'unknownFile'
  | 'wordFile'
  | 'workbook'
  | 'wrongKey'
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

export function damaged(): never {
  throw new ImportError('damaged');
}

/** Runs a library's parser, and replaces whatever it throws. */
export function orDamaged<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch {
    return damaged();
  }
}
