import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readOneTimeKey } from '../../vault/values/oneTimeKey';
import { CodeScanner } from '../link/CodeScanner';
import { Notice } from '../ui/feedback/Notice';

/** Scans a one-time code key. Any other QR code is turned away. */
export function KeyScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [wasNoKey, setWasNoKey] = useState(false);

  function take(text: string): void {
    if (readOneTimeKey(text) === 'unreadable') setWasNoKey(true);
    else onScan(text);
  }

  return (
    <>
      <CodeScanner onScan={take} />
      {wasNoKey && <Notice announced tone="warning" message={t('oneTime.noKeyInCode')} />}
    </>
  );
}
