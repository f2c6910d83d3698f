import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** Keeps an input's label in sight above it. */
const ROOM_FOR_LABEL = 48;

export type ScrollToInput = (input: Pick<HostInstance, 'measureLayout'> | null) => void;

interface InputScroller<Scroller> {
  scroller: RefObject<Scroller | null>;
  /** For the scroll view's only child. */
  content: RefObject<View | null>;
  scrollToInput: ScrollToInput;
}

export function useInputScroller<Scroller extends ScrollView>(): InputScroller<Scroller> {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);

  const scrollToInput = useCallback<ScrollToInput>((input) => {
    if (!content.current) return;
    input?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }),
    );
  }, []);

  return { scroller, content, scrollToInput };
}
