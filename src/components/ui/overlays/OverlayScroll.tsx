import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewProps } from 'react-native';

import { useInputScroller } from '../layout/useInputScroller';

/** The body of a dialog or sheet. The keyboard shrinks it, so it scrolls to the focused input. */
export function OverlayScroll(props: ViewProps): ReactNode {
  const { scroller, content, scrollToInput } = useInputScroller();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToInput(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToInput]);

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
