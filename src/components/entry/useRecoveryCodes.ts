import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useCopy } from '../../hooks/useCopy';
import { useTask } from '../../hooks/useTask';
import { pause } from '../../lib/slices';
import type { Field } from '../../vault/model/entry';
import { codesOf } from '../../vault/values/codeSplits';
import { remainingCodes, withCodeUsed } from '../../vault/values/recoveryCodes';

/** Or a double tap would use up a code that never reaches the user. */
const REST_MILLISECONDS = 800;

interface RecoveryCodes {
  codes: string[];
  remaining: string[];
  /** Such as "7 of 10 left". */
  tally: string;
  /** Rejects when it is not saved. */
  setUsed: (code: string, isUsed: boolean) => Promise<void>;
  /** Also ticks the code, once the clipboard has taken it. */
  copyNext: () => Promise<void>;
}

export function useRecoveryCodes(entryId: string, field: Field): RecoveryCodes {
  const { t } = useTranslation();
  const { vault } = useApp();
  const copy = useCopy();
  const codes = codesOf(field);
  const remaining = remainingCodes(field);
  const [nextCode] = remaining;
  const tally = t('codes.left', { remaining: remaining.length, total: codes.length });

  function setUsed(code: string, isUsed: boolean): Promise<void> {
    return vault.mark(entryId, (entry) => ({
      ...entry,
      fields: entry.fields.map((stored) =>
        stored.id === field.id ? withCodeUsed(stored, code, isUsed) : stored,
      ),
    }));
  }

  const copyNext = useTask(async () => {
    if (nextCode && (await copy(nextCode))) await setUsed(nextCode, true);
    await pause(REST_MILLISECONDS);
  });

  return { codes, remaining, tally, setUsed, copyNext: copyNext.run };
}
