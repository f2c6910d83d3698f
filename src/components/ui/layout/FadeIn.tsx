import type { ReactNode, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

interface FadeInProps extends ViewProps {
  /** Content rises, a dialog grows, and a scrim stays still. */
  motion?: 'rise' | 'grow' | 'still';
  ref?: Ref<View>;
}

export function FadeIn({ motion = 'rise', style, ...props }: FadeInProps): ReactNode {
  const reducedMotion = useReducedMotion();
  return <Animated.View style={[style, !reducedMotion && entrances[motion]]} {...props} />;
}

const entrances = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 12 }] } }),
    animationDuration: 250,
    animationTimingFunction: 'ease-out',
  },
  grow: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.94 }] } }),
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
  },
  still: {
    animationName: css.keyframes({ from: { opacity: 0 } }),
    animationDuration: 180,
  },
});
