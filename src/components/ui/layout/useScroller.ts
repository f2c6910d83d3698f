import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, LayoutChangeEvent, ScrollView, View } from 'react-native';

import { SPACE } from '../../../constants/layout';

export type Measurable = Pick<HostInstance, 'measureLayout'>;

export interface Scroller<Instance = ScrollView> {
  /** Props for the scroll view. */
  scrollView: { ref: RefObject<Instance | null>; onLayout: (event: LayoutChangeEvent) => void };
  /** For the scroll view's only child. */
  content: RefObject<View | null>;
  /** Brings the highest of these views to the top. One that is too tall to fit shows its end. */
  scrollToFirst(views: Measurable[], roomAbove?: number): Promise<void>;
}

interface Span {
  top: number;
  bottom: number;
}

function measure(view: Measurable, within: View): Promise<Span> {
  return new Promise((resolve) =>
    view.measureLayout(within, (_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

export function useScroller<Instance extends ScrollView>(): Scroller<Instance> {
  const ref = useRef<Instance>(null);
  const content = useRef<View>(null);
  const height = useRef(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    height.current = nativeEvent.layout.height;
  }

  const scrollToFirst = useCallback(async (views: Measurable[], roomAbove = SPACE.lg) => {
    const within = content.current;
    if (!within) return;
    const spans = await Promise.all(views.map((view) => measure(view, within)));
    const [first] = spans.sort((one, other) => one.top - other.top);
    if (!first) return;

    const showingItsStart = first.top - roomAbove;
    const showingItsEnd = first.bottom + SPACE.lg - height.current;
    ref.current?.scrollTo({ y: Math.max(0, showingItsStart, showingItsEnd) });
  }, []);

  return { scrollView: { ref, onLayout }, content, scrollToFirst };
}
