import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactNode } from 'react';

import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';
import { groupRows, type Group } from './previewRows';
import type { Ticks } from './useTicks';
import type { ImportPreview } from '../../actions/importFromApp';
import { useTheme } from '../../contexts/ThemeContext';

interface PreviewListProps {
  preview: ImportPreview;
  ticks: Ticks;
}

/** Memoised, so that the rows are not drawn again at each step of the progress bar. */
export const PreviewList = memo(function PreviewList({
  preview,
  ticks,
}: PreviewListProps): ReactNode {
  const { space } = useTheme();
  const [shown, setShown] = useState<Group | null>(null);
  const groups = useMemo(() => groupRows(preview), [preview]);
  const rows = useMemo(
    () => (shown ? groups.get(shown) : [...groups.values()].flat()),
    [groups, shown],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <PreviewRow item={item} ticks={ticks} />}
      ListHeaderComponent={
        <PreviewHeader
          preview={preview}
          groups={[...groups.keys()]}
          shown={shown}
          onShow={setShown}
        />
      }
      // Otherwise choosing a chip would scroll the chips themselves out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: space.lg }}
    />
  );
});
