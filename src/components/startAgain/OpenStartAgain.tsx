import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';

/** Leads on from "Forgot password?", whose own screen closed when the vault opened. */
export function OpenStartAgain(): ReactNode {
  const { practice, startAgain } = useApp();
  const isWanted = useStore(startAgain, ({ stage }) => stage === 'wanted');

  useEffect(() => {
    if (!isWanted) return;
    startAgain.setStage(null);
    practice.dismiss();
    router.navigate('/start-again');
  }, [isWanted, practice, startAgain]);

  return null;
}
