import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryList } from '../../components/licences/LibraryList';
import { Screen } from '../../components/ui/layout/Screen';

export default function LicencesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('about.licences')} onBack={router.back} scroll={false}>
      <LibraryList
        onOpen={(index) => router.navigate({ pathname: '/licence', params: { index } })}
      />
    </Screen>
  );
}
