import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewProps } from 'react-native';

/** Keeps an input's label in sight above it. */
const ROOM_FOR_LABEL = 48;

/** The body of a dialog or sheet. The keyboard shrinks it, so it scrolls to the focused input. */
export function OverlayScroll(props: ViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View ref={content} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
