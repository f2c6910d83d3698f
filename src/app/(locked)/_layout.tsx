import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Replacing } from '../../components/startAgain/Replacing';
import { useApp } from '../../contexts/AppContext';

export default function LockedLayout(): ReactNode {
  const { session, startAgain } = useApp();
  const hasVault = useStore(session, ({ phase }) => phase !== 'noVault');
  const isReplacing = useStore(startAgain, ({ stage }) => stage === 'replacing');
  if (isReplacing) return <Replacing />;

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
