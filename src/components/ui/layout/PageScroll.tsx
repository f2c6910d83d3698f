import { createContext, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FadeIn } from './FadeIn';
import { type ScrollToInput, useInputScroller } from './useInputScroller';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';

/** Under the caret: the rest of its input, and one line of hint or error. */
const ROOM_UNDER_CARET = 56;

/** Scrolls the page to one of its inputs. */
export const ScrollToInputContext = createContext<ScrollToInput | null>(null);

interface PageScrollProps {
  /** The height of what covers the end of the page, such as the home bar or the tab bar. */
  bottomInset: number;
  /** The height of what rides on top of the keyboard. */
  keyboardInset?: number;
  children: ReactNode;
}

/** A column of readable width that scrolls the focused input clear of the keyboard. */
export function PageScroll({
  bottomInset,
  keyboardInset = 0,
  children,
}: PageScrollProps): ReactNode {
  const styles = useStyles();
  const { scroller, content, scrollToInput } = useInputScroller<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={keyboardInset + ROOM_UNDER_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <FadeIn ref={content} style={styles.column}>
        <ScrollToInputContext value={scrollToInput}>{children}</ScrollToInputContext>
      </FadeIn>
    </KeyboardAwareScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.content,
    gap: space.lg,
    padding: space.lg,
  },
}));
