import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';

import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

export function FileName({ name }: { name: string }): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={FileLock} size={40} />
      <Column grow>
        <Text variant="mono" tone="secondary">
          {name}
        </Text>
      </Column>
    </Row>
  );
}
