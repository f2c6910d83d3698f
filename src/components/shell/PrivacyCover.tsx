import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Mark } from '../brand/Mark';
import { Column } from '../ui/layout/Column';

/** Android's blur is only a tint, and on iOS large type could be read through a bare blur. */
const VEIL_OPACITY = Platform.OS === 'ios' ? 0.85 : 1;

/** Hides the app, overlays included, from the app switcher. */
export function PrivacyCover(): ReactNode {
  const { colors, isDark } = useTheme();
  const isActive = useStore(useApp().presence, (presence) => presence.isActive);
  if (isActive) return null;

  return (
    <Column testID="privacy-cover" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <BlurView intensity={100} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.page, opacity: VEIL_OPACITY }]}
      />
      <Mark size={88} round />
    </Column>
  );
}
