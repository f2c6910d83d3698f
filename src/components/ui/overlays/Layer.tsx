import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { moveReaderTo } from './moveReaderTo';

type Control = RefObject<View | null>;

const NotePressContext = createContext<((control: Control) => void) | null>(null);

/** A control calls the result to tell its layer that it was pressed. */
export function useNotePress(control: Control): () => void {
  const notePress = use(NotePressContext);
  return () => notePress?.(control);
}

interface LayerProps {
  isCovered: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The app's screens, or one overlay. A screen reader cannot reach it while it is covered, and then
 * returns to the control that was last pressed in it.
 */
export function Layer({ isCovered, style, children }: LayerProps): ReactNode {
  const lastPressed = useRef<Control>(null);
  const notePress = useCallback((control: Control) => {
    lastPressed.current = control;
  }, []);

  useEffect(() => {
    if (!isCovered && lastPressed.current) return moveReaderTo(lastPressed.current);
  }, [isCovered]);

  // Without `collapsable`, hiding a view would rebuild the native tree under it.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={style}>
      <NotePressContext value={notePress}>{children}</NotePressContext>
    </View>
  );
}
