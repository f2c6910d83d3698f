import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { giveUpOnVaultFile } from '../../actions/repair';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';
import { Dialog } from '../ui/overlays/Dialog';

/** A database that will not open may still hold a vault, so it is set aside only on request. */
export function StartFailure(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [isAsking, setAsking] = useState(false);
  const retry = useTask(app.session.start);
  const giveUp = useTask(() => giveUpOnVaultFile(app).finally(() => setAsking(false)));

  return (
    <Page>
      <PageBody>
        <EmptyState
          icon={DatabaseZap}
          title={t('startup.title')}
          message={t('startup.message')}
          action={{ label: t('common.retry'), onPress: retry.run }}
          otherAction={{ label: t('startup.other'), onPress: () => setAsking(true) }}
        />
      </PageBody>
      {isAsking && (
        <Dialog
          icon={DatabaseZap}
          tone="warning"
          title={t('startup.otherTitle')}
          message={t('startup.otherMessage')}
          confirmLabel={t('startup.otherConfirm')}
          busy={giveUp.busy}
          onConfirm={giveUp.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
