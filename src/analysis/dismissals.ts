import * as v from 'valibot';

import { fieldKeyOf, type Finding } from './findings';
import type { VaultKey } from '../security/vaultKey';
import type { Sql } from '../services/storage';
import type { Entry } from '../vault/model/entry';
import { readSealedSlot, sealValue, writeSealedSlot } from '../vault/storage/slots';

/**
 * A dismissal names its value by the time at which that was set, and so holds nothing of it. It is
 * for one reason only: "expires soon" does not cover "expired".
 */
const dismissalSchema = v.object({
  entryId: v.string(),
  fieldId: v.string(),
  valueChangedAt: v.string(),
  reason: v.string(),
});

export type Dismissal = v.InferOutput<typeof dismissalSchema>;

export function withDismissal(dismissals: Dismissal[], finding: Finding): Dismissal[] {
  return [...withoutDismissal(dismissals, finding), dismissalOf(finding)];
}

export function withoutDismissal(dismissals: Dismissal[], finding: Finding): Dismissal[] {
  const key = keyOf(dismissalOf(finding));
  return dismissals.filter((dismissal) => keyOf(dismissal) !== key);
}

export interface SplitFindings {
  open: Finding[];
  dismissed: Finding[];
}

export function splitByDismissal(findings: Finding[], dismissals: Dismissal[]): SplitFindings {
  const keys = new Set(dismissals.map(keyOf));
  const split: SplitFindings = { open: [], dismissed: [] };
  for (const finding of findings) {
    split[keys.has(keyOf(dismissalOf(finding))) ? 'dismissed' : 'open'].push(finding);
  }
  return split;
}

/**
 * Leaves out those whose entry or field has gone, or whose value has changed. A deleted entry keeps
 * its dismissals for as long as it can be restored.
 */
export function standingDismissals(
  dismissals: Dismissal[],
  entries: Entry[],
  restorableIds: ReadonlySet<string>,
): Dismissal[] {
  const fieldsByEntry = new Map(entries.map(({ id, fields }) => [id, fields]));
  return dismissals.filter(({ entryId, fieldId, valueChangedAt }) => {
    if (restorableIds.has(entryId)) return true;
    const field = fieldsByEntry.get(entryId)?.find(({ id }) => id === fieldId);
    return field?.valueChangedAt === valueChangedAt;
  });
}

/** A damaged slot reads as empty, which only brings findings back. */
export async function readDismissals(sql: Sql, key: VaultKey): Promise<Dismissal[]> {
  const stored = await readSealedSlot(sql, key, 'dismissedFindings');
  return v.parse(v.fallback(v.array(dismissalSchema), []), stored);
}

export async function writeDismissals(
  sql: Sql,
  key: VaultKey,
  dismissals: Dismissal[],
): Promise<void> {
  await writeSealedSlot(sql, await sealValue(key, 'dismissedFindings', dismissals));
}

function dismissalOf({ subject, reason }: Finding): Dismissal {
  const { entryId, fieldId, valueChangedAt } = subject;
  return { entryId, fieldId, valueChangedAt, reason };
}

function keyOf(dismissal: Dismissal): string {
  return `${fieldKeyOf(dismissal)} ${dismissal.valueChangedAt} ${dismissal.reason}`;
}
