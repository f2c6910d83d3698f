import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from './ExpiryBadge';
import { looksOf } from './templateLooks';
import { type Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

/** Says what an entry is, when it is neither a card nor a document. */
export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <IconTile {...looksOf(entry)} />
      <Row grow wrap gap="sm">
        <Text variant="subtitle">{templateLabel(t, templateOf(entry))}</Text>
        <ExpiryBadge entry={entry} />
      </Row>
    </Row>
  );
}
