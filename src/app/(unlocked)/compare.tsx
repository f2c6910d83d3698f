import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CompareTwins } from '../../components/compare/CompareTwins';
import { EntryGone } from '../../components/entry/EntryGone';
import { useApp } from '../../contexts/AppContext';
import { useEntry } from '../../hooks/useEntry';
import { findTwins } from '../../vault/merge/twins';

export default function CompareScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useEntry(entryId);
  const entries = useStore(useApp().vault, (state) => state.entries);
  const twins = entry && findTwins(entries, entry);

  return twins ? <CompareTwins twins={twins} /> : <EntryGone />;
}
