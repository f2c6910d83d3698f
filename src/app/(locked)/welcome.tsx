import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { WelcomePanels } from '../../components/onboarding/WelcomePanels';
import { VaultLost } from '../../components/repair/VaultLost';
import { UnfinishedRestore } from '../../components/startAgain/UnfinishedRestore';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { remembersVault } from '../../store/settings';

export default function WelcomeScreen(): ReactNode {
  const { session, settings } = useApp();
  const isSetAside = useStore(session, (state) => state.hasSetAside);
  const hadVault = useStore(settings, remembersVault);
  const startingAgain = useSetting('startingAgain');

  if (startingAgain) return <UnfinishedRestore {...startingAgain} />;
  if (isSetAside) return <VaultLost cause="damaged" />;
  return hadVault ? <VaultLost cause="missing" /> : <WelcomePanels />;
}
