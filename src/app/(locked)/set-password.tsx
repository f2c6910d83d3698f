import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SetPasswordStep } from '../../components/onboarding/SetPasswordStep';
import { useStores } from '../../contexts/AppContext';

export default function SetPasswordScreen(): ReactNode {
  const { masterPassword } = useStores();
  return <SetPasswordStep onBack={router.back} onCreate={masterPassword.createVault} />;
}
