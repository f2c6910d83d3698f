import type { ReactNode } from 'react';

import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface ReceiptRowProps {
  label: string;
  value: string;
}

export function ReceiptRow({ label, value }: ReceiptRowProps): ReactNode {
  return (
    <Column gap="lg">
      <Divider />
      <Row accessible wrap gap="sm" justify="space-between">
        <Text variant="mono" tone="muted">
          {label}
        </Text>
        <Text variant="mono">{value}</Text>
      </Row>
    </Column>
  );
}
