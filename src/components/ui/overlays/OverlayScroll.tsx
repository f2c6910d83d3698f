import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewProps } from 'react-native';

import { FormContext, useForm } from '../forms/useForm';
import { ProblemsContext } from '../forms/useProblem';
import { useScroller } from '../layout/useScroller';

/** Keeps an input's label in sight above it. */
const ROOM_FOR_LABEL = 48;

/** The body of a dialog or sheet. The keyboard shrinks it, so it scrolls to the focused input. */
export function OverlayScroll({ children, ...props }: ViewProps): ReactNode {
  const { scrollView, content, scrollToFirst } = useScroller();
  const form = useForm(scrollToFirst);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) void scrollToFirst([input], ROOM_FOR_LABEL);
    });
    return () => subscription.remove();
  }, [scrollToFirst]);

  return (
    <ScrollView
      {...scrollView}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View ref={content} {...props}>
        <FormContext value={form}>
          <ProblemsContext value={form}>{children}</ProblemsContext>
        </FormContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
