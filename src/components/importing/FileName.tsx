import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';

import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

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
