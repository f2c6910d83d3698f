import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';

/** Scrolls a row to one of its chips, if that is out of sight. */
export const ShowChipContext = createContext<((chip: View) => void) | null>(null);

/** A chip that shows less of its width than this is out of sight. */
const SLIVER = SPACE.lg;

/** Place it inside the gutter: the chips start there, and scroll out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);

  const showChip = useCallback((chip: View) => {
    frame.current?.measureInWindow((frameX, _y, frameWidth) => {
      chip.measure((xInRow, _y, width, _height, x) => {
        const isInSight = x + width > frameX + SLIVER && x < frameX + frameWidth - SLIVER;
        const centring = xInRow - (frameWidth - width) / 2;
        if (!isInSight) scrollView.current?.scrollTo({ x: centring, animated: false });
      });
    });
  }, []);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ShowChipContext value={showChip}>{children}</ShowChipContext>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
