import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_LOOKS } from './fileLooks';
import { formatBytes } from '../../i18n/formatBytes';
import { kindOf } from '../../vault/files/kinds';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { ProseText } from '../ui/text/ProseText';
import { Text } from '../ui/text/Text';

/** A file by its name and size, where another field would show its value. */
export function FileLine({ field: { label, file } }: { field: LabelledFile }): ReactNode {
  const { i18n } = useTranslation();

  return (
    <Row gap="sm">
      <IconTile {...FILE_LOOKS[kindOf(file)]} size={32} />
      <Column grow>
        <ProseText>{label}</ProseText>
        <Text variant="caption" tone="muted">
          {formatBytes(file.bytes, i18n)}
        </Text>
      </Column>
    </Row>
  );
}
