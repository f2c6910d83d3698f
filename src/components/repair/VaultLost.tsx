import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaysBack } from './WaysBack';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';

/** Stands in Welcome's place on a device whose vault is gone without anyone having deleted it. */
export function VaultLost({ cause }: { cause: 'damaged' | 'missing' }): ReactNode {
  const { t } = useTranslation();

  return (
    <Page>
      <PageBody footer={<WaysBack />}>
        <EmptyState
          icon={DatabaseZap}
          title={t(`vaultLost.${cause}.title`)}
          message={t(`vaultLost.${cause}.message`)}
        />
      </PageBody>
    </Page>
  );
}
