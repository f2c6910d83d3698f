import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryField } from './EntryField';
import { useInBatches } from './useInBatches';
import { makeStyles } from '../../contexts/ThemeContext';
import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { isTagsField } from '../../vault/tags';
import { mainCodeOf } from '../../vault/values/faces';
import { Notice } from '../ui/feedback/Notice';
import { Card } from '../ui/layout/Card';
import { useIsNarrow } from '../ui/layout/useIsNarrow';

const FIELDS_PER_SCREEN = 12;

/** The fields that are filled in. A PIN or code has a card of its own, and the rest share one. */
export function FieldCards({ entry, isKept }: { entry: Entry; isKept?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const filled = shownFields(entry);
  const mainCode = mainCodeOf(entry.category, filled);
  const others = filled.filter((field) => field !== mainCode && !isTagsField(field));
  const drawn = useInBatches(others, FIELDS_PER_SCREEN);
  if (filled.length === 0) return <Notice message={t('entry.noValues')} />;

  function cardOf(fields: Field[]): ReactNode {
    return (
      <Card style={styles.card}>
        {fields.map((field, index) => (
          <View
            key={field.id}
            style={[styles.row, isNarrow && styles.narrow, index > 0 && styles.ruled]}
          >
            <EntryField
              entryId={entry.id}
              field={field}
              isLarge={field === mainCode}
              isKept={isKept}
            />
          </View>
        ))}
      </Card>
    );
  }

  return (
    <>
      {mainCode && cardOf([mainCode])}
      {drawn.length > 0 && cardOf(drawn)}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: 0 },
  row: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  // This lets a card number fit on one line.
  narrow: { paddingHorizontal: space.md },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
}));
