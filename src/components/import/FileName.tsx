import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';

import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import type { IconComponent } from '../ui/text/Icon';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

interface FileNameProps {
  name: string;
  icon?: IconComponent;
}

export function FileName({ name, icon = FileLock }: FileNameProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={40} />
      <Column grow>
        <Text variant="mono" tone="secondary">
          {name}
        </Text>
      </Column>
    </Row>
  );
}
