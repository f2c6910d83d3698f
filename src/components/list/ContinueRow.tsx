import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { useEntry } from '../../hooks/useEntry';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { IconButton } from '../ui/inputs/IconButton';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** Leads back to the entry that was open when the vault locked by itself. */
export function ContinueRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { place } = useApp();
  const openEntry = useOpenEntry();
  const entry = useEntry(useStore(place, ({ offeredId }) => offeredId ?? undefined));
  if (!entry) return null;

  return (
    <Row style={styles.row}>
      <Touchable onPress={() => openEntry(entry.id)} style={styles.link}>
        <Icon icon={CornerDownRight} color={colors.accent} mirrored />
        <Text variant="label" tone="accent">
          {t('list.continue', { title: entry.title })}
        </Text>
      </Touchable>
      <IconButton icon={X} label={t('list.dismiss')} onPress={place.dismissOffer} />
    </Row>
  );
}

const useStyles = makeStyles(({ washes, space, radius }) => ({
  row: { marginVertical: space.xs, borderRadius: radius.tile, backgroundColor: washes.accent },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
}));
