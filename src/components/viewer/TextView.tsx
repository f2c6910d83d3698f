import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { textBlocksOf } from '../../vault/files/textBlocks';
import { Column } from '../ui/layout/Column';
import { directionOf } from '../ui/text/directionOf';
import { Text } from '../ui/text/Text';

/** Any text as its source. It cannot be selected, since such a copy would stay on the clipboard. */
export function TextView({ bytes }: { bytes: Uint8Array }): ReactNode {
  const { isRtl } = useTheme();
  const styles = useStyles();
  const { count, read } = useMemo(() => textBlocksOf(bytes), [bytes]);
  const blocks = useMemo(() => Array.from({ length: count }, (_, block) => block), [count]);
  const writingDirection = directionOf(read(0)) ?? 'ltr';
  const align = (writingDirection === 'rtl') === isRtl ? 'start' : 'end';

  return (
    <Column grow style={styles.paper}>
      <FlashList
        data={blocks}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Text align={align} style={[styles.text, { writingDirection }]}>
            {read(item)}
          </Text>
        )}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  paper: { backgroundColor: colors.card },
  content: { padding: space.lg },
  text: { fontFamily: type.secret.fontFamily, fontWeight: 'normal' },
}));
