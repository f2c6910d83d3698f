import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { makeStyles } from '../../contexts/ThemeContext';
import type { KeptVersion } from '../../vault/keptVersions';
import { CATEGORY_LOOKS } from '../entry/categories';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';

const DAMAGED_LOOK = { icon: FileX, hue: 'red' } as const;

interface KeptRowProps {
  version: KeptVersion;
  title: string;
  subtitle?: string;
  /** Beside the part that opens the version, so that a screen reader reaches any button in it. */
  children: ReactNode;
}

export function KeptRow({ version, title, subtitle, children }: KeptRowProps): ReactNode {
  const styles = useStyles();
  const { id: entryId, number, entry } = version;

  return (
    <Card gap="sm" style={styles.card}>
      <Column grow>
        <ListRow
          {...(entry ? CATEGORY_LOOKS[entry.category] : DAMAGED_LOOK)}
          title={title}
          subtitle={subtitle}
          onPress={() => router.navigate({ pathname: '/version', params: { entryId, number } })}
        />
      </Column>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
}));
