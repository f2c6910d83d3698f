import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LockOnClose } from './LockOnClose';
import { useTheme } from '../../contexts/ThemeContext';
import { useOnLeave } from '../../hooks/useOnLeave';
import { chunk } from '../../lib/chunk';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Text } from '../ui/text/Text';

/** Any larger, and a PIN would not fit on a tablet without scrolling. */
const MAX_GRID_WIDTH = 480;

export interface CellProps {
  width: number;
  isShown: boolean;
  /** Missing for a cell that must stay masked. */
  onPress?: () => void;
}

interface PositionGridProps<Item> {
  title: string;
  hint: string;
  items: Item[];
  maxColumns: number;
  minCellWidth: number;
  startsShown: boolean;
  renderCell: (item: Item, cell: CellProps) => ReactNode;
}

/** A screen of numbered cells, which can be shown one at a time or all at once. */
export function PositionGrid<Item extends { position: number }>({
  title,
  hint,
  items,
  maxColumns,
  minCellWidth,
  startsShown,
  renderCell,
}: PositionGridProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const everyPosition = items.map(({ position }) => position);
  const [shown, setShown] = useState(new Set(startsShown ? everyPosition : []));
  useOnLeave(() => setShown(new Set()));
  // Whoever is handed the phone can see again what was shown then, and no more.
  const [shownAtHandOver, setShownAtHandOver] = useState<Set<number> | null>(null);

  const showable = shownAtHandOver ?? new Set(everyPosition);
  const isAllShown = shown.size >= showable.size;
  const showLabel = t(shownAtHandOver ? 'handOver.showAgain' : 'largeType.showAll');
  // The window's shorter side, so that turning the phone moves no character.
  const gridWidth = Math.min(width, height, MAX_GRID_WIDTH) - 2 * space.md;
  const columnsThatFit = Math.max(1, Math.floor(gridWidth / (minCellWidth * fontScale)));
  const columns = Math.min(maxColumns, columnsThatFit);

  function toggle(position: number): void {
    const next = new Set(shown);
    if (!next.delete(position)) next.add(position);
    setShown(next);
  }

  return (
    <Screen
      title={title}
      onBack={router.back}
      scroll={false}
      footer={
        <>
          <Button
            label={isAllShown ? t('largeType.hideAll') : showLabel}
            icon={isAllShown ? EyeOff : Eye}
            disabled={showable.size === 0}
            onPress={() => setShown(isAllShown ? new Set() : showable)}
          />
          <LockOnClose
            description={t('handOver.staysHidden')}
            onTurnOn={() => setShownAtHandOver(shown)}
          />
        </>
      }
    >
      <FlashList
        data={chunk(items, columns)}
        contentContainerStyle={{ padding: space.md }}
        ListHeaderComponent={
          <Text tone="muted" align="center" style={{ padding: space.sm }}>
            {shownAtHandOver ? t('handOver.hint') : hint}
          </Text>
        }
        renderItem={({ item: row }) => (
          <LeftToRightRow width={gridWidth}>
            {row.map((item) => (
              <Fragment key={item.position}>
                {renderCell(item, {
                  width: gridWidth / columns,
                  isShown: shown.has(item.position) && showable.has(item.position),
                  onPress: showable.has(item.position) ? () => toggle(item.position) : undefined,
                })}
              </Fragment>
            ))}
          </LeftToRightRow>
        )}
      />
    </Screen>
  );
}

function LeftToRightRow({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const { isRtl } = useTheme();
  return (
    <View
      style={{
        width,
        maxWidth: '100%',
        alignSelf: 'center',
        flexDirection: isRtl ? 'row-reverse' : 'row',
      }}
    >
      {children}
    </View>
  );
}
