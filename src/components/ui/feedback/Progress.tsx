import type { ReactNode } from 'react';

import { Meter } from './Meter';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';

interface ProgressProps {
  label: string;
  done: number;
  total: number;
}

export function Progress({ label, done, total }: ProgressProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Meter
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        label={label}
        segments={[{ fraction: total > 0 ? done / total : 0, tone: 'accent' }]}
      />
    </Column>
  );
}
