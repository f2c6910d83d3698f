import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountRow } from '../import/CountRow';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { Text } from '../ui/text/Text';

const SHOWN_AT_FIRST = 5;

/** A line of a receipt that counts entries, and names them. */
export function TitleList({ label, titles }: { label: string; titles: string[] }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const total = titles.length;
  if (total === 0) return null;

  return (
    <Column gap="xs">
      <CountRow label={label} count={total} />
      {titles.slice(0, limit).map((title, index) => (
        <Text key={index}>{title}</Text>
      ))}
      {limit < total && (
        <Button
          label={t('backup.showAllFiles', { total })}
          variant="text"
          size="small"
          onPress={() => setLimit(total)}
        />
      )}
    </Column>
  );
}
