import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { makeStyles } from '../../contexts/ThemeContext';
import type { KeptVersion } from '../../vault/storage/keptVersions';
import { looksOf } from '../entry/templateLooks';
import { Card } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';

const DAMAGED_LOOK = { icon: FileX, hue: 'red' } as const;
/** With less room for the tile and the words, as at large text sizes, the buttons drop below. */
const MIN_LINK_WIDTH = 150;

interface KeptRowProps {
  version: KeptVersion;
  title: string;
  subtitle?: string;
  /** Buttons. They stand beside the part that opens the version, so a screen reader finds them. */
  children?: ReactNode;
}

export function KeptRow({ version, title, subtitle, children }: KeptRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { id: entryId, number, entry } = version;

  return (
    <Card gap="sm" style={styles.card}>
      <View style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}>
        <ListRow
          {...(entry ? looksOf(entry) : DAMAGED_LOOK)}
          title={title}
          subtitle={subtitle}
          trailing={!children && <Icon icon={ChevronRight} mirrored />}
          onPress={() => router.navigate({ pathname: '/version', params: { entryId, number } })}
        />
      </View>
      {!!children && (
        <Row gap="sm" style={styles.buttons}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  link: { flexGrow: 1, flexShrink: 1 },
  buttons: { paddingVertical: space.sm },
}));
