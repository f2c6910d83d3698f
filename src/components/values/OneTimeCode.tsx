import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { useCopy } from '../../hooks/useCopy';
import { useNow } from '../../hooks/useNow';
import { useReveal } from '../../hooks/useReveal';
import { codeAt, readOneTimeKey, type OneTimeKey } from '../../vault/values/oneTimeKey';
import { ValueRow } from '../entry/ValueRow';
import { Meter } from '../ui/feedback/Meter';
import { Notice } from '../ui/feedback/Notice';
import { Column } from '../ui/layout/Column';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

const LAST_SECONDS = 5;

export interface OneTimeCodeProps {
  keyText: string;
  /** The code has its own eye, so that reading it out does not show the key. */
  hidden: boolean;
}

/** A key's current code and its countdown, or why there is none. */
export function OneTimeCode({ keyText, hidden }: OneTimeCodeProps): ReactNode {
  const { t } = useTranslation();
  const key = readOneTimeKey(keyText);
  if (typeof key === 'string') return <Notice tone="warning" message={t(`oneTime.${key}`)} />;
  return <RunningCode oneTimeKey={key} hidden={hidden} />;
}

function RunningCode({
  oneTimeKey,
  hidden,
}: {
  oneTimeKey: OneTimeKey;
  hidden: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const copy = useCopy();
  const [isRevealed, setRevealed] = useReveal();
  const [copiedCode, setCopiedCode] = useState<string>();
  const { code, secondsLeft } = codeAt(oneTimeKey, useNow(1));
  const label = t('oneTime.code');
  const countdown = t('oneTime.countdown', { seconds: secondsLeft });
  const tone = secondsLeft <= LAST_SECONDS ? 'warning' : 'accent';

  async function copyCode(): Promise<void> {
    const current = codeAt(oneTimeKey, clock.now()).code;
    if (await copy(current)) setCopiedCode(current);
  }

  // The tick goes with the code that it was for.
  const copyButton =
    copiedCode === code
      ? { icon: Check, label: t('entry.copyAgain', { label }) }
      : { icon: Copy, label: t('oneTime.copy') };

  return (
    <Column gap="sm">
      <ValueRow
        label={label}
        hidden={hidden}
        isRevealed={isRevealed}
        onReveal={setRevealed}
        copy={{ ...copyButton, onPress: copyCode }}
      >
        <SecretText size="large">{inHalves(code)}</SecretText>
      </ValueRow>
      <Meter
        aria-hidden
        label={countdown}
        segments={[{ fraction: secondsLeft / oneTimeKey.period, tone }]}
      />
      <Text variant="caption" tone="muted">
        {countdown}
      </Text>
    </Column>
  );
}

function inHalves(code: string): string {
  const middle = Math.ceil(code.length / 2);
  return `${code.slice(0, middle)} ${code.slice(middle)}`;
}
