import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SendButtons } from './SendButtons';
import { useStamping } from './useStamping';
import { useServices } from '../../contexts/AppContext';
import { MAX_RECIPIENT_LENGTH, stampText } from '../../vault/files/stampText';
import type { FileContent } from '../../vault/files/storedFiles';
import { Loading } from '../ui/feedback/Loading';
import { Notice } from '../ui/feedback/Notice';
import { TextField } from '../ui/inputs/TextField';
import { Column } from '../ui/layout/Column';
import { Screen } from '../ui/layout/Screen';

/** Of the window's height. The field under it is then in sight on a small phone too. */
const PREVIEW_SHARE = 0.32;

interface StampFormProps {
  label: string;
  picture: FileContent;
  onClose: () => void;
}

/** Sends a picture as it is, or stamped with whom it is for. */
export function StampForm({ label, picture, onClose }: StampFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const height = useWindowDimensions().height * PREVIEW_SHARE;
  const [recipient, setRecipient] = useState('');
  const isTooLong = recipient.length > MAX_RECIPIENT_LENGTH;
  const text = stampText(recipient.slice(0, MAX_RECIPIENT_LENGTH), clock.now(), i18n);
  const { status, preview, flatten, retry } = useStamping(picture, text);

  async function makeCopy(): Promise<FileContent | null> {
    if (isTooLong) return null;
    return text === '' ? picture : flatten();
  }

  const footer = (
    <SendButtons
      label={label}
      disabled={text !== '' && status !== 'opened'}
      makeCopy={makeCopy}
      onSaved={onClose}
    />
  );
  // The screen keeps clear of the keyboard by itself, so it must not shrink with the overlay too.
  return (
    <Column role="dialog" aria-modal aria-label={t('send.title')} style={StyleSheet.absoluteFill}>
      <Screen inOverlay title={t('send.title')} onBack={onClose} footer={footer}>
        <Notice tone="warning" message={t('send.notEncrypted')} />
        {status === 'failed' ? (
          <Notice
            tone="danger"
            message={t('send.noStamp')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : (
          <Column accessible role="img" aria-label={label} aria-valuetext={text} style={{ height }}>
            <Column aria-hidden grow style={styles.inert}>
              {preview}
              {status === 'opening' && (
                <Column style={StyleSheet.absoluteFill}>
                  <Loading />
                </Column>
              )}
            </Column>
          </Column>
        )}
        <TextField
          label={t('send.recipient')}
          placeholder={t('send.recipientExample')}
          hint={t('send.recipientHint')}
          value={recipient}
          onChangeText={setRecipient}
          autoCapitalize="words"
          returnKeyType="done"
          error={isTooLong ? t('send.tooLong', { limit: MAX_RECIPIENT_LENGTH }) : null}
        />
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
