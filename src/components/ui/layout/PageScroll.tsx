import type { ComponentProps, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FadeIn } from './FadeIn';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';

/** Under the caret: the rest of its input, and one line of hint or error. */
const ROOM_UNDER_CARET = 56;

interface PageScrollProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** The height of what covers the end of the page, such as the home bar or the tab bar. */
  bottomInset: number;
  /** The height of what rides on top of the keyboard. */
  keyboardInset?: number;
  contentRef?: Ref<View>;
}

/** A column of readable width that scrolls the focused input clear of the keyboard. */
export function PageScroll({
  bottomInset,
  keyboardInset = 0,
  contentRef,
  children,
  ...props
}: PageScrollProps): ReactNode {
  const styles = useStyles();

  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={keyboardInset + ROOM_UNDER_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <FadeIn ref={contentRef} style={styles.column}>
        {children}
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
