import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';

export default function LockedLayout(): ReactNode {
  const hasVault = useStore(useApp().session, ({ phase }) => phase !== 'noVault');

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!hasVault}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="set-password" />
        <Stack.Screen name="restore" />
        <Stack.Screen name="link" />
      </Stack.Protected>
      <Stack.Protected guard={hasVault}>
        <Stack.Screen name="unlock" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
