import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseResult, RestoreResult } from '../../store/planStore';
import { Notice } from '../ui/feedback/Notice';
import type { Status } from '../ui/feedback/statuses';

export type StoreResult = PurchaseResult | RestoreResult;

export const RESULT_STATUSES: Record<StoreResult, Status> = {
  succeeded: 'success',
  cancelled: 'info',
  nothingFound: 'info',
  unavailable: 'warning',
  failed: 'danger',
};

interface StoreNoticeProps {
  result: StoreResult;
  onRetry: () => void;
}

export function StoreNotice({ result, onRetry }: StoreNoticeProps): ReactNode {
  const { t } = useTranslation();
  const message = t(`plan.results.${result}`);
  const hasFailed = result === 'failed';

  return (
    <Notice
      announced
      isProblem
      tone={RESULT_STATUSES[result]}
      message={message}
      action={hasFailed ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
