import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../../../constants/layout';
import { useNotePress } from '../overlays/Layer';

type Handler<Event> = (event: Event) => void;

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({
  style,
  disabled,
  onPress,
  onLongPress,
  onAccessibilityAction,
  ref,
  ...props
}: TouchableProps): ReactNode {
  const view = useRef<View>(null);
  const notePress = useNotePress(view);
  useImperativeHandle(ref, () => view.current as View, []);

  /** Any of the three may open a dialog, which gives a screen reader's focus back as it closes. */
  function noted<Event>(handler?: Handler<Event> | null): Handler<Event> | undefined {
    if (!handler) return undefined;
    return (event) => {
      notePress();
      handler(event);
    };
  }

  return (
    <Pressable
      ref={view}
      role="button"
      disabled={disabled}
      onPress={noted(onPress)}
      onLongPress={noted(onLongPress)}
      onAccessibilityAction={noted(onAccessibilityAction)}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
