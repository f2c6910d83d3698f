import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CharacterCell } from './CharacterCell';
import { LockOnClose } from './LockOnClose';
import { useTheme } from '../../contexts/ThemeContext';
import { useOnLeave } from '../../hooks/useOnLeave';
import { chunk } from '../../lib/chunk';
import type { Field } from '../../vault/model/entry';
import { charactersOf } from '../../vault/values/characters';
import { textToCopy } from '../../vault/values/fieldText';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Text } from '../ui/text/Text';

/** Room for the longest caption on one line. */
const MIN_CELL_WIDTH = 72;
/** Any larger, and a PIN would not fit on a tablet without scrolling. */
const MAX_GRID_WIDTH = 480;

/** Short values get fewer, and so larger, cells. */
function columnsFor(length: number): number {
  if (length <= 4) return 2;
  if (length <= 9) return 3;
  return length <= 16 ? 4 : 5;
}

export function LargeType({
  field,
  startsShown,
}: {
  field: Field;
  startsShown: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const characters = useMemo(() => charactersOf(textToCopy(field)), [field]);
  const everyPosition = characters.map(({ position }) => position);
  const [shown, setShown] = useState(new Set(startsShown ? everyPosition : []));
  useOnLeave(() => setShown(new Set()));

  const isAllShown = shown.size >= characters.length;
  // The window's shorter side, so that turning the phone moves no character.
  const gridWidth = Math.min(width, height, MAX_GRID_WIDTH) - 2 * space.md;
  const columnsThatFit = Math.max(1, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)));
  const columns = Math.min(columnsFor(characters.length), columnsThatFit);

  function toggle(position: number): void {
    const next = new Set(shown);
    if (!next.delete(position)) next.add(position);
    setShown(next);
  }

  return (
    <Screen
      title={field.label}
      onBack={router.back}
      scroll={false}
      footer={
        <>
          <Button
            label={t(isAllShown ? 'largeType.hideAll' : 'largeType.showAll')}
            icon={isAllShown ? EyeOff : Eye}
            onPress={() => setShown(new Set(isAllShown ? [] : everyPosition))}
          />
          <LockOnClose />
        </>
      }
    >
      <FlashList
        data={chunk(characters, columns)}
        contentContainerStyle={{ padding: space.md }}
        ListHeaderComponent={
          <Text tone="muted" align="center" style={{ padding: space.sm }}>
            {t('largeType.hint')}
          </Text>
        }
        renderItem={({ item: row }) => (
          <LeftToRightRow width={gridWidth}>
            {row.map((character) => (
              <CharacterCell
                key={character.position}
                character={character}
                width={gridWidth / columns}
                isShown={shown.has(character.position)}
                onPress={() => toggle(character.position)}
              />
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
