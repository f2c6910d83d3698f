import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppShell } from '../components/shell/AppShell';
import { StartFailure } from '../components/shell/StartFailure';
import { useApp } from '../contexts/AppContext';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Routes />
    </AppShell>
  );
}

function Routes(): ReactNode {
  const phase = useStore(useApp().session, (session) => session.phase);
  if (phase === 'failed') return <StartFailure />;

  // Without an animation, no frame of the vault lingers after it locks.
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={phase === 'unlocked'}>
        <Stack.Screen name="(unlocked)" />
      </Stack.Protected>
      <Stack.Protected guard={phase !== 'unlocked'}>
        <Stack.Screen name="(locked)" />
      </Stack.Protected>
    </Stack>
  );
}
