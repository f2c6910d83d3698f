import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';

export type IconComponent = ComponentType<{ size: number; color: string }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: string;
  /** For arrows and chevrons, which point the other way in a right-to-left layout. */
  mirrored?: boolean;
}

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({
  icon: Glyph,
  size = ICON_SIZE.medium,
  color,
  mirrored,
}: IconProps): ReactNode {
  const { colors, isRtl } = useTheme();

  return (
    <View aria-hidden style={mirrored && isRtl && styles.mirrored}>
      <Glyph size={size} color={color ?? colors.secondary} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
