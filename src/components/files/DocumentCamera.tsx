import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FramedView } from './FramedView';
import { Picture } from './Picture';
import { useFileTask } from './useFileTask';
import { useOwned } from './useOwned';
import { addShot } from '../../actions/bringFiles';
import { placesLeft, type FileOwner } from '../../actions/editFiles';
import { BAR_GROWTH_LIMIT } from '../../constants/typography';
import { useApp, useServices } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import type { Shutter } from '../../services/pictures';
import { labelFor, nextSubject } from '../../vault/files/names';
import { framedPhoto, FRAMES, usualFrame } from '../../vault/files/redrawings';
import { Notice } from '../ui/feedback/Notice';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Button } from '../ui/inputs/Button';
import { Chip } from '../ui/inputs/Chip';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Screen } from '../ui/layout/Screen';
import { Overlay } from '../ui/overlays/Overlay';
import { Text } from '../ui/text/Text';

interface DocumentCameraProps {
  owner: FileOwner;
  onClose: () => void;
}

/** Photographs a card's two sides, or page after page. Each photo is added as it is accepted. */
export function DocumentCamera({ owner, onClose }: DocumentCameraProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { camera } = useServices();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { category, labels } = useOwned(owner);
  const { run, busy, notice } = useFileTask();

  const shutter = useRef<Shutter>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const onReady = useCallback(() => setStatus('ready'), []);
  const onFailure = useCallback(() => setStatus('failed'), []);

  const [frame, setFrame] = useState(usualFrame(category));
  const [shot, setShot] = useState<Uint8Array>();
  const [hasAdded, setHasAdded] = useState(false);
  const isKeeping = busy && shot !== undefined;
  const subject = nextSubject(t, frame, labels);
  const label = labelFor(t, subject, labels);

  async function shoot(): Promise<void> {
    setShot(await shutter.current?.shoot(framedPhoto(frame, window)));
  }

  async function keep(jpeg: Uint8Array): Promise<void> {
    await addShot(app, owner, label, jpeg);
    setShot(undefined);
    setHasAdded(true);
    const hasSequel = subject === 'front' || subject === 'page';
    if (!hasSequel || placesLeft(app, owner) === 0) onClose();
  }

  // Or the editor could be saved without the photo that is on its way.
  function close(): void {
    if (!isKeeping) onClose();
  }

  const aiming = (
    <>
      <Row wrap gap="sm" justify="center">
        {FRAMES.map((choice) => (
          <Chip
            key={choice}
            label={t(`camera.${choice}`)}
            selected={choice === frame}
            onPress={() => setFrame(choice)}
          />
        ))}
      </Row>
      <Button
        icon={Camera}
        label={t('camera.shoot')}
        busy={busy}
        disabled={status !== 'ready'}
        onPress={() => run(shoot)}
      />
    </>
  );
  const checking = shot && (
    <>
      <Button
        variant="secondary"
        label={t('camera.retake')}
        disabled={busy}
        onPress={() => setShot(undefined)}
      />
      <Button label={t('camera.use')} busy={busy} onPress={() => run(() => keep(shot))} />
    </>
  );

  return (
    <Overlay onDismiss={close}>
      <Screen
        inOverlay
        title={t('files.fromCamera')}
        scroll={false}
        actions={
          <Button
            variant="secondary"
            size="small"
            inBar
            label={t(hasAdded && !shot ? 'common.done' : 'common.cancel')}
            disabled={isKeeping}
            onPress={onClose}
          />
        }
        footer={checking ?? aiming}
      >
        <Column grow gap="md" style={styles.page}>
          {status === 'failed' && <Notice tone="danger" message={t('camera.failed')} />}
          {notice || <Caption label={label} hint={t(`camera.hints.${shot ? 'check' : subject}`)} />}
          <Column grow>
            <FramedView frame={frame}>
              <camera.Viewfinder ref={shutter} onReady={onReady} onFailure={onFailure} />
            </FramedView>
            {/* The camera keeps running under the photo, so that Retake is at once. */}
            {shot && (
              <Column style={[StyleSheet.absoluteFill, styles.cover]}>
                <Picture
                  bytes={shot}
                  type="image/jpeg"
                  alt={label}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              </Column>
            )}
          </Column>
        </Column>
      </Screen>
    </Overlay>
  );
}

/** It grows little at large text sizes, to leave the picture its room. */
function Caption({ label, hint }: { label: string; hint: string }): ReactNode {
  useAnnouncement(hint);

  return (
    <Column>
      <Text variant="subtitle" align="center" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {label}
      </Text>
      <Text tone="secondary" align="center" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {hint}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { paddingHorizontal: space.lg, paddingVertical: space.md },
  cover: { backgroundColor: colors.page },
}));
