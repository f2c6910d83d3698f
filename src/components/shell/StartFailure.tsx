import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';

/** A database that will not open may still hold a vault, so this never offers to make a new one. */
export function StartFailure(): ReactNode {
  const { t } = useTranslation();
  const retry = useTask(useApp().session.start);

  return (
    <Page>
      <PageBody>
        <EmptyState
          icon={DatabaseZap}
          title={t('startup.title')}
          message={t('startup.message')}
          action={{ label: t('common.retry'), onPress: retry.run }}
        />
      </PageBody>
    </Page>
  );
}
