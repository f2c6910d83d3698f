import * as v from 'valibot';

import { DEFAULT_IDLE_SPACE_DAYS } from '../../src/sync/wire';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  newSpacesPerDay: number;
  uploadMibPerDay: number;
  idleSpaceDays: number;
  /** Addresses and ranges, separated by commas. */
  trustedProxies: string | undefined;
}

type Environment = Record<string, string | undefined>;

/** A first sync of 10,000 entries fits in one minute. */
const DEFAULT_RATE_LIMIT = 12_000;

const wholeNumber = v.pipe(v.string(), v.digits(), v.toNumber());

/** Throws one line that names the setting at fault. It never quotes a value. */
export function readSettings(environment: Environment): Settings {
  function read<Value>(name: string, rule: string, schema: v.GenericSchema<unknown, Value>): Value {
    // Container tools pass a setting that was left out as an empty string.
    const result = v.safeParse(schema, environment[name]?.trim() || undefined);
    if (!result.success) throw new Error(`Set ${name} to ${rule}.`);
    return result.output;
  }

  function readLimit(name: string, fallback: number): number {
    const schema = v.optional(v.pipe(wholeNumber, v.minValue(1)), String(fallback));
    return read(name, 'a whole number above 0', schema);
  }

  return {
    databaseUrl: read(
      'DATABASE_URL',
      "PostgreSQL's address, such as postgres://user:password@localhost/innerpocket",
      v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
    ),
    host: read('HOST', 'an address', v.optional(v.string(), '127.0.0.1')),
    port: read(
      'PORT',
      'a whole number up to 65535',
      v.optional(v.pipe(wholeNumber, v.maxValue(65_535)), '8787'),
    ),
    rateLimitPerMinute: readLimit('RATE_LIMIT_PER_MINUTE', DEFAULT_RATE_LIMIT),
    newSpacesPerDay: readLimit('NEW_SPACES_PER_DAY', 100),
    uploadMibPerDay: readLimit('UPLOAD_MIB_PER_DAY', 2048),
    idleSpaceDays: read(
      'IDLE_SPACE_DAYS',
      'a whole number from 1 to 36500',
      v.optional(
        v.pipe(wholeNumber, v.minValue(1), v.maxValue(36_500)),
        String(DEFAULT_IDLE_SPACE_DAYS),
      ),
    ),
    trustedProxies: read(
      'TRUSTED_PROXIES',
      'IP addresses or ranges separated by commas, such as 127.0.0.1,10.0.0.0/8',
      v.optional(v.pipe(v.string(), v.check(isAddressList))),
    ),
  };
}

function isAddressList(text: string): boolean {
  const addressSchema = v.pipe(v.string(), v.ip());
  return text.split(',').every((range) => v.is(addressSchema, range.trim().replace(/\/\d+$/, '')));
}
