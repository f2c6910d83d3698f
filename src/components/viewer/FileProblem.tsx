import CloudDownload from 'lucide-react-native/icons/cloud-download';
import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';
import { PageScroll } from '../ui/layout/PageScroll';

const ICONS = {
  notArrived: CloudDownload,
  damaged: FileX,
  failed: FileX,
  undecodable: FileX,
  empty: File,
  otherKind: File,
};

interface FileProblemProps {
  problem: keyof typeof ICONS;
  onRetry?: () => void;
}

/** Says why a file is not shown, and what to do about it. */
export function FileProblem({ problem, onRetry }: FileProblemProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PageScroll bottomInset={0}>
      <EmptyState
        icon={ICONS[problem]}
        title={t(`viewer.problems.${problem}.title`)}
        message={t(`viewer.problems.${problem}.message`)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </PageScroll>
  );
}
