import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollListeners = Pick<ScrollViewProps, 'onContentSizeChange' | 'onScroll'>;

/**
 * Whether a scroll view's content goes on past `visibleHeight`. The blank `endPadding` does not
 * count as more.
 */
export function useHasMoreBelow(
  visibleHeight: number,
  endPadding: number,
): [hasMoreBelow: boolean, listeners: ScrollListeners] {
  const [hasMoreBelow, setHasMoreBelow] = useState(false);
  // These are not state, or every frame of a scroll would render the page again.
  const contentHeight = useRef(0);
  const offset = useRef(0);

  function check(): void {
    const lastVisible = offset.current + visibleHeight;
    setHasMoreBelow(visibleHeight > 0 && lastVisible < contentHeight.current - endPadding);
  }
  useEffect(check, [visibleHeight, endPadding]);

  const listeners: ScrollListeners = {
    onContentSizeChange(_width, height) {
      contentHeight.current = height;
      check();
    },
    onScroll({ nativeEvent }) {
      // iOS reports a negative offset while the content bounces at its start.
      offset.current = Math.max(0, nativeEvent.contentOffset.y);
      check();
    },
  };
  return [hasMoreBelow, listeners];
}
