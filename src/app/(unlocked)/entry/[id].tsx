import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryDetail } from '../../../components/entry/EntryDetail';
import { EntryGone } from '../../../components/entry/EntryGone';
import { useEntry } from '../../../hooks/useEntry';
import { useKeepPlace } from '../../../hooks/useKeepPlace';

export default function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  useKeepPlace(id);
  if (!entry) return <EntryGone />;
  return <EntryDetail entry={entry} onBack={router.back} onDeleted={router.back} />;
}
