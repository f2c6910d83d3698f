import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Reanimated skips the spring by itself when the user has asked for reduced motion. */
const SPRING = { duration: 250, dampingRatio: 1, overshootClamping: true };
const DRAG_SLOP = 8;
const CLOSING_DISTANCE = 96;
const CLOSING_SPEED = 800;

interface SheetMotion {
  drag: PanGesture;
  slide: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in, lets it follow a finger down, and closes it on a long or fast drag. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withSpring(0, SPRING));
  }, [offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_SLOP)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      // The owner may keep the sheet open, for example to ask a question first.
      offset.set(withSpring(0, SPRING));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { drag, slide };
}
