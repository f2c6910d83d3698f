import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from './CodeCard';
import { useIsCodeSpent } from './useIsCodeSpent';
import type { LinkOffer } from '../../actions/offerLink';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Text } from '../ui/text/Text';

/** The one-time code, for as long as it works. */
export function LinkCodeCard({ code, expiresAt }: LinkOffer): ReactNode {
  const { t } = useTranslation();
  const secondsLeft = Math.floor((expiresAt.getTime() - useNow(1).getTime()) / 1000);
  const isSpent = useIsCodeSpent(code, secondsLeft > 0);
  if (isSpent) {
    return (
      <>
        <Notice announced tone="success" message={t('linkCode.used')} />
        <Button label={t('common.done')} onPress={router.back} />
      </>
    );
  }
  if (secondsLeft <= 0) return <Notice announced tone="warning" message={t('linkCode.expired')} />;

  return (
    <>
      <Text tone="secondary">{t('linkCode.message')}</Text>
      <CodeCard code={code} label={t('linkCode.title')}>
        <Text variant="label" tone="muted" align="center" style={{ fontVariant: ['tabular-nums'] }}>
          {t('linkCode.expiresIn', { time: minutesAndSeconds(secondsLeft) })}
        </Text>
      </CodeCard>
    </>
  );
}

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
