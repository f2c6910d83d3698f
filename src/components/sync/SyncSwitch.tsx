import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitingFilesWarning } from './WaitingFilesWarning';
import { turnOffSync, turnOnSync } from '../../actions/sync';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { areFilesWaiting } from '../../sync/fileStatus';
import { Notice } from '../ui/feedback/Notice';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Dialog } from '../ui/overlays/Dialog';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

export function SyncSwitch(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const isOn = useSetting('syncEnabled');
  const [isAsking, setAsking] = useState(false);
  const [isWarning, setWarning] = useState(false);
  const turnOn = useTask(async () => {
    await turnOnSync(app);
    if (!app.sync.getState().isRescueCodeKept) router.navigate('/rescue-code');
  });
  const turnOff = useTask(() => turnOffSync(app).finally(() => setWarning(false)));

  function toggle(): void {
    if (isOn && areFilesWaiting(app.sync.getState().files)) setWarning(true);
    else if (isOn) void turnOff.run();
    else if (!app.plan.getState().isPro) router.navigate('/paywall');
    else if (app.sync.getState().hasSpace) void turnOn.run();
    else setAsking(true);
  }

  function startHere(): void {
    setAsking(false);
    void turnOn.run();
  }

  function linkToOther(): void {
    setAsking(false);
    router.navigate('/link-and-merge');
  }

  return (
    <>
      <SettingSwitch
        icon={RefreshCw}
        title={t('sync.toggle')}
        description={t('sync.encrypted')}
        value={isOn}
        onChange={toggle}
      />
      {isWarning && (
        <Dialog
          icon={CloudOff}
          tone="warning"
          title={t('syncFiles.turnOffTitle')}
          confirmLabel={t('syncFiles.turnOff')}
          busy={turnOff.busy}
          onConfirm={turnOff.run}
          onCancel={() => setWarning(false)}
        >
          <WaitingFilesWarning />
        </Dialog>
      )}
      {isAsking && (
        <Sheet title={t('sync.firstTitle')} onClose={() => setAsking(false)}>
          <SheetOption icon={Smartphone} label={t('sync.firstNo')} onPress={startHere} />
          <SheetOption icon={ScanLine} label={t('sync.firstYes')} onPress={linkToOther} />
          <Notice message={t('sync.notBackup')} />
        </Sheet>
      )}
    </>
  );
}
