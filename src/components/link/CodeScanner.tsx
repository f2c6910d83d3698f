import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useServices, useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

/** Asks for the camera only when the user wants to scan, and closes it at the first code. */
export function CodeScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { presence } = useApp();
  const styles = useStyles();
  const [camera, setCamera] = useState<'closed' | 'open' | 'refused' | 'failed'>('closed');

  async function open(): Promise<void> {
    Keyboard.dismiss();
    const isAllowed = await presence.withSystemUi(scanner.requestPermission).catch(() => false);
    setCamera(isAllowed ? 'open' : 'refused');
  }

  function finish(text: string): void {
    setCamera('closed');
    onScan(text);
  }

  if (camera === 'open') {
    return (
      <>
        <View style={styles.viewfinder}>
          <scanner.Viewfinder onScan={finish} onFailure={() => setCamera('failed')} />
        </View>
        <Button label={t('link.stopScanning')} variant="text" onPress={() => setCamera('closed')} />
      </>
    );
  }

  return (
    <>
      <Button icon={ScanLine} label={t('link.scan')} variant="secondary" onPress={open} />
      {camera === 'refused' && <Notice announced message={t('link.noCamera')} />}
      {camera === 'failed' && <Notice tone="danger" message={t('camera.failed')} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  viewfinder: {
    alignSelf: 'center',
    width: 248,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
}));
