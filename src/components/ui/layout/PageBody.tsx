import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { Divider } from './Divider';
import { PageScroll } from './PageScroll';
import { useIsSideways } from './useIsSideways';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useHasLargeText } from '../text/useHasLargeText';

export interface PageBodyProps {
  /** Stays within thumb reach: above the keyboard and the home bar, or beside a sideways page. */
  footer?: ReactNode;
  /** Turn it off for a list, which scrolls by itself and brings its own gutter. */
  scroll?: boolean;
  children?: ReactNode;
}

export function PageBody({ footer, scroll = true, children }: PageBodyProps): ReactNode {
  const styles = useStyles();
  const homeBar = useSafeAreaInsets().bottom;
  const isSideways = useIsSideways();
  const hasLargeText = useHasLargeText();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooterBelow = !!footer && !isSideways;
  const bottomInset = hasFooterBelow ? 0 : homeBar;

  // Turning the phone changes only styles, so neither part loses its state.
  return (
    <Column grow style={isSideways && styles.sideBySide}>
      <Column grow>
        {scroll ? (
          <PageScroll bottomInset={bottomInset} keyboardInset={hasFooterBelow ? footerHeight : 0}>
            {children}
          </PageScroll>
        ) : (
          <Column grow style={[styles.readable, { paddingBottom: bottomInset }]}>
            {children}
          </Column>
        )}
      </Column>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: homeBar }}
          style={[isSideways ? styles.beside : styles.below, { paddingBottom: homeBar }]}
        >
          {hasFooterBelow && hasLargeText && <Divider />}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <Column gap="sm" style={[styles.readable, styles.footer]}>
              {footer}
            </Column>
          </ScrollView>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sideBySide: { flexDirection: 'row' },
  readable: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.content },
  // At large text sizes a footer scrolls, and leaves the page half of the room.
  below: { maxHeight: '50%', backgroundColor: colors.page },
  beside: { maxHeight: '100%', width: '42%', alignSelf: 'flex-end' },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
