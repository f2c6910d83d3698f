import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from './useNow';
import type { LinkOffer } from '../../actions/offerLink';
import { formatLinkCode } from '../../sync/linkCode';
import { Notice } from '../ui/feedback/Notice';
import { Card } from '../ui/layout/Card';
import { QrCode } from '../ui/text/QrCode';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

/** The one-time code, for as long as it works. */
export function LinkCodeCard({ code, expiresAt }: LinkOffer): ReactNode {
  const { t } = useTranslation();
  const secondsLeft = Math.floor((expiresAt.getTime() - useNow(1).getTime()) / 1000);
  if (secondsLeft <= 0) return <Notice announced tone="warning" message={t('linkCode.expired')} />;

  return (
    <>
      <Text tone="secondary">{t('linkCode.message')}</Text>
      <Card align="center">
        <QrCode value={code} label={t('link.code')} />
        <SecretText size="large" align="center">
          {formatLinkCode(code)}
        </SecretText>
        <Text variant="label" tone="muted" align="center" style={{ fontVariant: ['tabular-nums'] }}>
          {t('linkCode.expiresIn', { time: minutesAndSeconds(secondsLeft) })}
        </Text>
      </Card>
    </>
  );
}

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
