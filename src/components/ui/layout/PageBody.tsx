import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { Divider } from './Divider';
import { MoreBelow } from './MoreBelow';
import { PageScroll } from './PageScroll';
import { useHasMoreBelow } from './useHasMoreBelow';
import { useIsSideways } from './useIsSideways';
import { useScroller } from './useScroller';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { FormContext, useForm } from '../forms/useForm';
import { ProblemsContext } from '../forms/useProblem';

export interface PageBodyProps {
  /** Stays within thumb reach: above the keyboard and the home bar, or beside a sideways page. */
  footer?: ReactNode;
  /** Turn it off for a list, which scrolls by itself and brings its own gutter. */
  scroll?: boolean;
  /** A plain ground, for a page that is one long text. */
  paper?: boolean;
  children?: ReactNode;
}

export function PageBody({ footer, scroll = true, paper, children }: PageBodyProps): ReactNode {
  const { space } = useTheme();
  const styles = useStyles();
  const homeBar = useSafeAreaInsets().bottom;
  const isSideways = useIsSideways();
  const hasFooterBelow = !!footer && !isSideways;
  const bottomInset = hasFooterBelow ? 0 : homeBar;

  const { scrollView, content, scrollToFirst } = useScroller<KeyboardAwareScrollViewRef>();
  const form = useForm(scrollToFirst);

  const [pageHeight, setPageHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const footerLift = Math.max(0, keyboardHeight - homeBar);
  const [hasMoreBelow, listeners] = useHasMoreBelow(pageHeight - footerLift, space.lg);

  // Turning the phone changes only styles, so neither part loses its state.
  return (
    <FormContext value={form}>
      <Column grow style={isSideways && styles.sideBySide}>
        <Column
          grow
          style={paper && styles.paper}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        >
          {scroll ? (
            <PageScroll
              {...scrollView}
              {...listeners}
              contentRef={content}
              bottomInset={bottomInset}
              keyboardInset={hasFooterBelow ? footerHeight : 0}
            >
              <ProblemsContext value={form}>{children}</ProblemsContext>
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
            {hasFooterBelow && hasMoreBelow && <MoreBelow />}
            {hasFooterBelow && !scroll && <Divider />}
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
    </FormContext>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sideBySide: { flexDirection: 'row' },
  paper: { backgroundColor: colors.surface },
  readable: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.content },
  // At large text sizes a footer scrolls, and leaves the page half of the room.
  below: { maxHeight: '50%', backgroundColor: colors.page },
  beside: { maxHeight: '100%', width: '42%', alignSelf: 'flex-end' },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
