import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AutoBackupStatus } from '../../components/autoBackup/AutoBackupStatus';
import { SetUpSteps } from '../../components/autoBackup/SetUpSteps';
import { Loading } from '../../components/ui/feedback/Loading';
import { useApp } from '../../contexts/AppContext';

export default function AutomaticBackupsScreen(): ReactNode {
  const isKnown = useStore(useApp().autoBackup, (state) => state.isKnown);
  return isKnown ? <SetUpOrStatus /> : <Loading />;
}

function SetUpOrStatus(): ReactNode {
  const isOn = useStore(useApp().autoBackup, (state) => state.isOn);
  const [isSettingUp, setSettingUp] = useState(!isOn);
  const showStatus = (): void => setSettingUp(false);

  if (!isSettingUp) return <AutoBackupStatus onChangeFolder={() => setSettingUp(true)} />;
  return <SetUpSteps onCancel={isOn ? showStatus : router.back} onDone={showStatus} />;
}
