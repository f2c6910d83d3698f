import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { makeStyles } from '../../../contexts/ThemeContext';

/** Place it inside the gutter: the chips start there, and scroll out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
