import { type ReactNode, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { PageScroll } from './PageScroll';
import { MAX_WIDTH } from '../../constants/layout';
import { makeStyles } from '../../contexts/ThemeContext';

export interface PageBodyProps {
  /** Stays within thumb reach, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn it off for a list, which scrolls by itself and brings its own gutter. */
  scroll?: boolean;
  children?: ReactNode;
}

export function PageBody({ footer, scroll = true, children }: PageBodyProps): ReactNode {
  const styles = useStyles();
  const homeBar = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : homeBar;

  return (
    <>
      {scroll ? (
        <PageScroll bottomInset={bottomInset} keyboardInset={footer ? footerHeight : 0}>
          {children}
        </PageScroll>
      ) : (
        <Column grow style={[styles.readable, { paddingBottom: bottomInset }]}>
          {children}
        </Column>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: homeBar }}
          style={[styles.dock, { paddingBottom: homeBar }]}
        >
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.readable, styles.footer]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  readable: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.content },
  dock: { backgroundColor: colors.page },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
