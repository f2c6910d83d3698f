import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PracticeDialog } from './PracticeDialog';
import { useApp } from '../../contexts/AppContext';

/** Asks for the master password when practice is due, and offers a way out if it is forgotten. */
export function PasswordPractice(): ReactNode {
  const { practice, startAgain } = useApp();
  const isAsking = useStore(practice, (state) => state.isAsking);
  return isAsking && <PracticeDialog onForgotten={() => startAgain.setStage('wanted')} />;
}
