import type { ReactNode, Ref } from 'react';
import {
  I18nManager,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { Tone } from '../../../constants/colors';
import type { TextVariant } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';

export type TextTone = Tone | 'default' | 'secondary';

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: Alignment;
  ref?: Ref<NativeText>;
}

/** Headlines start large. Doubled, a single word would be wider than a small phone. */
const HEADLINE_GROWTH_LIMIT = 1.5;

/** React Native has no "start". It swaps left and right itself, but only under I18nManager. */
function toTextAlign(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  if (isRtl && !I18nManager.isRTL) return align === 'start' ? 'right' : 'left';
  return align === 'start' ? 'left' : 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align = 'start',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, type, isRtl } = useTheme();
  const isHeadline = variant === 'display' || variant === 'title';
  const color = tone === 'default' ? colors.text : colors[tone];

  return (
    <NativeText
      role={isHeadline || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeadline ? HEADLINE_GROWTH_LIMIT : undefined}
      style={[type[variant], { color, textAlign: toTextAlign(align, isRtl), flexShrink: 1 }, style]}
      {...props}
    />
  );
}
