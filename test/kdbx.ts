import {
  Consts,
  Credentials,
  CryptoEngine,
  Int64,
  Kdbx,
  KdbxUuid,
  ProtectedValue,
  VarDictionary,
} from 'kdbxweb';

import { argon2 } from '../dev/standIns/argon2';

const { UInt64 } = VarDictionary.ValueType;

export const KDBX_PASSWORD = 'Łódź lantern';

interface KdbxOptions {
  version?: 3 | 4;
  derivation?: keyof typeof Consts.KdfId;
  cipher?: keyof typeof Consts.CipherId;
  password?: string | null;
  keyFile?: Uint8Array;
  /** Changes the database before it is saved. */
  edit?: (database: Kdbx) => void;
}

CryptoEngine.setArgon2Impl(async (password, salt, kibibytes, passes, _length, lanes, type) => {
  const variant = type === CryptoEngine.Argon2TypeArgon2d ? 'argon2d' : 'argon2id';
  const parameters = { variant, salt: new Uint8Array(salt), kibibytes, passes, lanes } as const;
  return Uint8Array.from(await argon2(new Uint8Array(password), parameters)).buffer;
});

/** A database as kdbxweb writes it: "Safe" with an old version and a file, and then "Shed". */
export async function kdbxOf(options: KdbxOptions = {}): Promise<Uint8Array> {
  const { version = 4, derivation = 'Aes', cipher = 'Aes', password = KDBX_PASSWORD } = options;
  const typed = password === null ? null : ProtectedValue.fromString(password);
  const database = Kdbx.create(new Credentials(typed, options.keyFile?.slice()), 'Test');
  const { header } = database;
  database.setVersion(version);
  header.dataCipherUuid = new KdbxUuid(Consts.CipherId[cipher]);
  if (version === 3) header.keyEncryptionRounds = 3;
  else database.setKdf(Consts.KdfId[derivation]);
  if (derivation === 'Aes') header.kdfParameters?.set('R', UInt64, new Int64(3));
  else header.kdfParameters?.set('M', UInt64, new Int64(16 * 1024));

  for (const [title, code] of [
    ['Safe', '4821'],
    ['Shed', 'ключ 🔑'],
  ] as const) {
    const entry = database.createEntry(database.getDefaultGroup());
    entry.fields.set('Title', title);
    if (title === 'Safe') {
      entry.fields.set('Password', ProtectedValue.fromString('an old code'));
      entry.pushHistory();
      const file = Uint8Array.from(Buffer.from('the manual')).buffer;
      entry.binaries.set('manual.txt', await database.createBinary(file));
    }
    entry.fields.set('Password', ProtectedValue.fromString(code));
  }
  options.edit?.(database);
  return new Uint8Array(await database.save());
}
