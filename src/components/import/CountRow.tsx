import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '../steps/ReceiptRow';

export function CountRow({ label, count }: { label: string; count: number }): ReactNode {
  const { i18n } = useTranslation();
  return <ReceiptRow label={label} value={count.toLocaleString(i18n.language)} />;
}
