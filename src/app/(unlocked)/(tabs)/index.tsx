import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryPane } from '../../../components/entry/EntryPane';
import { VaultList } from '../../../components/list/VaultList';
import { Column } from '../../../components/ui/layout/Column';
import { Row } from '../../../components/ui/layout/Row';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useKeepOpenWhenNarrow } from '../../../hooks/useKeepOpenWhenNarrow';
import { useKeepPlace } from '../../../hooks/useKeepPlace';

const LIST_WIDTH = 400;

export default function VaultScreen(): ReactNode {
  const { isWide } = useTheme();
  const styles = useStyles();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const openId = isWide ? entryId : undefined;
  useKeepPlace(openId);
  useKeepOpenWhenNarrow(entryId);

  // The list keeps its place in the tree at every width, so rotating loses no selection.
  return (
    <Row grow align="stretch">
      <Column grow={!isWide} style={isWide && styles.sideList}>
        <VaultList openId={openId} />
      </Column>
      {isWide && <EntryPane entryId={entryId} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sideList: { width: LIST_WIDTH, borderEndWidth: 1, borderColor: colors.divider },
}));
