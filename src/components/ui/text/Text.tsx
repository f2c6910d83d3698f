import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Tone } from '../../../constants/colors';
import type { TextVariant } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';

export type TextTone = Tone | 'default' | 'secondary';

/** React Native has no "start". In a right-to-left layout it swaps left and right itself. */
const ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: keyof typeof ALIGNMENTS;
  ref?: Ref<NativeText>;
}

/** Headlines start large. Doubled, a single word would be wider than a small phone. */
const HEADLINE_GROWTH_LIMIT = 1.5;

export function Text({
  variant = 'body',
  tone = 'default',
  align = 'start',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, type } = useTheme();
  const isHeadline = variant === 'display' || variant === 'title';
  const color = tone === 'default' ? colors.text : colors[tone];

  return (
    <NativeText
      role={isHeadline || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeadline ? HEADLINE_GROWTH_LIMIT : undefined}
      style={[type[variant], { color, textAlign: ALIGNMENTS[align], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
