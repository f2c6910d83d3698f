import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { forgetShownPictures } from '../../actions/lifecycle';
import { EnrolAgainDialog } from '../../components/biometrics/EnrolAgainDialog';
import { RevealedNotes } from '../../components/notes/RevealedNotes';
import { PasswordPractice } from '../../components/passwords/PasswordPractice';
import { ReminderOffer } from '../../components/reminders/ReminderOffer';
import { OpenStartAgain } from '../../components/startAgain/OpenStartAgain';
import { PasswordChangedElsewhere } from '../../components/sync/PasswordChangedElsewhere';
import { ResumeEdit } from '../../components/unsavedEdit/ResumeEdit';
import { useApp } from '../../contexts/AppContext';

/** Every route that can show a secret is in this group, which exists only while unlocked. */
export default function UnlockedLayout(): ReactNode {
  const app = useApp();
  const isNew = useStore(app.session, (state) => state.isNew);

  // The lock does this too, but then the pictures are still on screen and can be cached again.
  useEffect(() => () => forgetShownPictures(app), [app]);

  return (
    <RevealedNotes>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isNew}>
          <Stack.Screen name="set-up" />
        </Stack.Protected>
        <Stack.Protected guard={!isNew}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="start-again" />
        </Stack.Protected>
      </Stack>
      <ReminderOffer />
      <OpenStartAgain />
      <ResumeEdit />
      {/* One question at a time, the most pressing first. */}
      <PasswordChangedElsewhere otherwise={<EnrolAgainDialog otherwise={<PasswordPractice />} />} />
    </RevealedNotes>
  );
}
