import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

interface FadeInProps extends ViewProps {
  /** Content rises, a dialog grows, and a scrim stays still. */
  motion?: 'rise' | 'grow' | 'still';
  ref?: Ref<View>;
}

export function FadeIn({ motion = 'rise', style, ...props }: FadeInProps): ReactNode {
  const reducedMotion = useReducedMotion();
  // Reanimated starts the animation only after the first commit, which would show the view whole
  // for a frame. From the second commit on, it puts in the animation's own opacity.
  const [hasStarted, setStarted] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must last exactly one render
  useLayoutEffect(() => setStarted(true), []);

  const entrance = [styles.entrance, styles[motion], !hasStarted && styles.unseen];
  return <Animated.View style={[style, !reducedMotion && entrance]} {...props} />;
}

const styles = css.create({
  unseen: { opacity: 0 },
  entrance: { animationFillMode: 'backwards', animationTimingFunction: 'ease-out' },
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 12 }] } }),
    animationDuration: 250,
  },
  grow: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.94 }] } }),
    animationDuration: 180,
  },
  still: {
    animationName: css.keyframes({ from: { opacity: 0 } }),
    animationDuration: 180,
  },
});
