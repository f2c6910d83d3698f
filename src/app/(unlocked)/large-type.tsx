import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryGone } from '../../components/entry/EntryGone';
import { LargeValue } from '../../components/handOver/LargeValue';
import { useEntry } from '../../hooks/useEntry';
import { shownField } from '../../vault/model/entry';

type LargeTypeParams = { entryId: string; fieldId: string; start: 'shown' | 'masked' };

export default function LargeTypeScreen(): ReactNode {
  const { entryId, fieldId, start } = useLocalSearchParams<LargeTypeParams>();
  const field = useEntry(entryId)?.fields.find(({ id }) => id === fieldId);
  if (!field) return <EntryGone />;
  return <LargeValue field={shownField(field)} startsShown={start === 'shown'} />;
}
