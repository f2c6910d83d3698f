import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <Page>
      <PageBody>
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: onRestart }}
        />
      </PageBody>
    </Page>
  );
}
