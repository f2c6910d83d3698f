import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { EntryActionsSheet } from './EntryActionsSheet';
import { EntryRow } from './EntryRow';
import type { Selection } from './useSelection';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useEntry } from '../../hooks/useEntry';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import type { Entry } from '../../vault/model/entry';
import { ADD_BUTTON_SIZE } from '../ui/inputs/AddButton';
import { useTabBarClearance } from '../ui/layout/useTabBarClearance';

interface EntryListProps {
  entries: Entry[];
  /** The entry that is open beside the list. */
  openId?: string;
  selection: Selection;
  /** The list goes back to its top whenever this changes. */
  scrollResetKey: string;
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
}

export function EntryList({
  entries,
  openId,
  selection,
  scrollResetKey,
  header,
  footer,
  empty,
}: EntryListProps): ReactNode {
  const { space } = useTheme();
  const clearance = useTabBarClearance() + ADD_BUTTON_SIZE;
  const list = useRef<FlashListRef<Entry>>(null);
  const [heldId, setHeldId] = useState<string>();
  const isSyncOn = useSetting('syncEnabled');
  const sync = useTask(useApp().sync.request);
  const held = useEntry(heldId);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <>
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            isOpen={item.id === openId}
            isTicked={selection.tickedIds?.has(item.id)}
            onToggle={selection.toggle}
            onHold={setHeldId}
          />
        )}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={<>{footer}</>}
        ListEmptyComponent={<>{empty}</>}
        // An entry that was just saved belongs in view at the top, not scrolled out above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={sync.busy}
        onRefresh={isSyncOn ? sync.run : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingTop: space.xs,
          paddingHorizontal: space.lg,
          paddingBottom: clearance,
        }}
      />
      {held && (
        <EntryActionsSheet
          entry={held}
          onSelect={() => selection.start(held.id)}
          onClose={() => setHeldId(undefined)}
        />
      )}
    </>
  );
}
