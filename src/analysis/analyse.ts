import { birthDatePinsIn } from './birthDates';
import type { Finding } from './findings';
import { passwordFindings, passwordsIn, type Password } from './passwordFindings';
import { pinFindings, pinsIn, type Pin } from './pinFindings';
import { canRunOut, codeFindings, expiryFinding } from './runningOut';
import { forEachInSlices } from '../lib/slices';
import type { Entry } from '../vault/model/entry';

export interface Analysis {
  /** False for a vault without a password, a PIN, an expiry date or recovery codes. */
  hasChecked: boolean;
  findings: Finding[];
}

/** All that an entry tells by itself, whatever the day and the rest of the vault. */
interface Facts {
  entry: Entry;
  passwords: Password[];
  pins: Pin[];
  birthDatePins: string[];
  codeFindings: Finding[];
  canRunOut: boolean;
}

/** Weak, so that an entry's facts go when the entry does, as on an edit or a lock. */
const factsByEntry = new WeakMap<Entry, Facts>();

/** Reads only the entries that it has not met before. Null once the signal has aborted. */
export async function analyse(
  entries: readonly Entry[],
  now: Date,
  signal?: AbortSignal,
): Promise<Analysis | null> {
  const unread = entries.filter((entry) => !entry.deleted && !factsByEntry.has(entry));
  await forEachInSlices(unread, (entry) => {
    if (!signal?.aborted) factsByEntry.set(entry, factsOf(entry, now));
  });
  if (signal?.aborted) return null;

  const facts = entries.flatMap((entry) => factsByEntry.get(entry) ?? []);
  return analysisOf(facts, now);
}

function factsOf(entry: Entry, now: Date): Facts {
  return {
    entry,
    passwords: passwordsIn(entry),
    pins: pinsIn(entry),
    birthDatePins: birthDatePinsIn(entry),
    codeFindings: codeFindings(entry),
    canRunOut: canRunOut(entry, now),
  };
}

function analysisOf(all: Facts[], now: Date): Analysis {
  const passwords = all.flatMap((facts) => facts.passwords);
  const pins = all.flatMap((facts) => facts.pins);
  const birthDatePins = new Set(all.flatMap((facts) => facts.birthDatePins));
  const finite = all.filter((facts) => facts.canRunOut);
  return {
    hasChecked: passwords.length + pins.length + finite.length > 0,
    findings: [
      ...passwordFindings(passwords, now),
      ...pinFindings(pins, birthDatePins),
      ...finite.flatMap((facts) => expiryFinding(facts.entry, now) ?? []),
      ...finite.flatMap((facts) => facts.codeFindings),
    ],
  };
}
