import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VersionList } from '../../components/history/VersionList';
import { WithHistory } from '../../components/history/WithHistory';
import { Screen } from '../../components/ui/layout/Screen';

export default function VersionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();

  return (
    <WithHistory entryId={entryId}>
      {({ earlier }) => (
        <Screen title={t('entry.versions')} onBack={router.back}>
          <VersionList versions={earlier} />
        </Screen>
      )}
    </WithHistory>
  );
}
