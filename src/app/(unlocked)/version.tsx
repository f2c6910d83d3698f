import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedDetail } from '../../components/history/DeletedDetail';
import { VersionDetail } from '../../components/history/VersionDetail';
import { WithHistory } from '../../components/history/WithHistory';
import { EmptyState } from '../../components/ui/feedback/EmptyState';
import { Screen } from '../../components/ui/layout/Screen';
import type { EntryHistory } from '../../vault/history/history';

export default function VersionScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ entryId: string; number: string }>();
  const number = Number(params.number);

  function show({ deletion, earlier }: EntryHistory): ReactNode {
    if (deletion?.number === number) return <DeletedDetail deletion={deletion} />;

    const version = earlier.find((candidate) => candidate.number === number);
    if (version) return <VersionDetail version={version} isOfDeletedEntry={deletion !== null} />;

    return (
      <Screen title={t('entry.versions')} onBack={router.back}>
        <EmptyState icon={FileX} title={t('history.goneTitle')} />
      </Screen>
    );
  }

  return <WithHistory entryId={params.entryId}>{show}</WithHistory>;
}
