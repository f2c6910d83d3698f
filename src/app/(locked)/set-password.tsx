import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SetPasswordStep } from '../../components/onboarding/SetPasswordStep';
import { useApp } from '../../contexts/AppContext';

export default function SetPasswordScreen(): ReactNode {
  const { masterPassword } = useApp();
  return <SetPasswordStep onBack={router.back} onCreate={masterPassword.createVault} />;
}
