import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import { strengthOf, type Rating } from '../../passwords/strength';
import { Meter } from '../ui/feedback/Meter';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

const TONES: Record<Rating, Tone> = { weak: 'danger', fair: 'warning', strong: 'success' };
const FRACTIONS: Record<Rating, number> = { weak: 1 / 3, fair: 2 / 3, strong: 1 };

export function StrengthMeter({ value }: { value: string }): ReactNode {
  const { t } = useTranslation();
  if (value === '') return null;

  const { rating, isCommon } = strengthOf(value);
  const tone = TONES[rating];
  return (
    <Column gap="xs">
      <Row accessible aria-label={`${t('strength.label')}: ${t(`strength.${rating}`)}`} gap="md">
        <Column grow>
          <Meter
            aria-hidden
            label={t('strength.label')}
            segments={[{ fraction: FRACTIONS[rating], tone }]}
          />
        </Column>
        <Text variant="label" tone={tone}>
          {t(`strength.${rating}`)}
        </Text>
      </Row>
      {isCommon && (
        <Text variant="caption" tone="muted">
          {t('strength.common')}
        </Text>
      )}
    </Column>
  );
}
