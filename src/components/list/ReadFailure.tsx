import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/feedback/Notice';

export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={t('list.failed')} action={retry} />;
}
