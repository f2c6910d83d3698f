import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StartingAgain } from '../../store/settings';
import { FileName } from '../import/FileName';
import { WaysBack } from '../repair/WaysBack';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Card } from '../ui/layout/Card';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';

/** Stands in Welcome's place when starting again stopped after the erase. */
export function UnfinishedRestore({ fileName, folderName }: StartingAgain): ReactNode {
  const { t } = useTranslation();

  return (
    <Page>
      <PageBody footer={<WaysBack />}>
        <EmptyState
          icon={Archive}
          title={t('startAgain.unfinishedTitle')}
          message={t('startAgain.unfinishedMessage', { folder: folderName })}
        />
        <Card>
          <FileName name={fileName} />
        </Card>
      </PageBody>
    </Page>
  );
}
