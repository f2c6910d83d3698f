import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { libraries } from './libraries.json';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/inputs/Touchable';
import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** All that the app ships from others. `npm run licences` writes the list. */
export function LibraryList({ onOpen }: { onOpen: (index: number) => void }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <FlashList
      data={libraries}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Touchable style={styles.row} onPress={() => onOpen(index)}>
          <Column grow gap="xxs">
            <Text variant="subtitle" style={styles.english}>
              {item.name}
            </Text>
            <Text variant="caption" tone="muted" style={styles.english}>
              {item.licence}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color={colors.muted} mirrored />
        </Touchable>
      )}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  // In Arabic, the @ of a package's name would otherwise move to its other end.
  english: { writingDirection: 'ltr' },
}));
