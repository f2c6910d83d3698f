import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import type { DraftField } from '../../vault/editing/draft';
import {
  codeLinesOf,
  codesOf,
  leftOutLinesToggling,
  settledAs,
  splitChoicesOf,
  type CodeLine,
} from '../../vault/values/codeSplits';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { IconButton } from '../ui/inputs/IconButton';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

/** Shows how a block of recovery codes is split, and lets the user settle it otherwise. */
export function CodesPreview({ field }: { field: DraftField }): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const count = codesOf(field).length;
  const choices = splitChoicesOf(field);

  function toggle({ text }: CodeLine): void {
    editor.changeField(field.id, { leftOutLines: leftOutLinesToggling(field, text) });
  }

  return (
    <Card gap="xs">
      <Text variant="subtitle">{count === 0 ? t('codes.none') : t('codes.split', { count })}</Text>
      {choices.length > 1 && (
        <ChipWrap>
          {choices.map(({ split, isCurrent }) => (
            <Chip
              key={split ?? 'guess'}
              label={t(`codes.splits.${split ?? 'guess'}`)}
              selected={isCurrent}
              onPress={() => editor.changeField(field.id, settledAs(field, split))}
            />
          ))}
        </ChipWrap>
      )}
      <Column>
        {codeLinesOf(field).map((line) => (
          <LineRow key={line.number} line={line} onToggle={() => toggle(line)} />
        ))}
      </Column>
    </Card>
  );
}

function LineRow({ line, onToggle }: { line: CodeLine; onToggle: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, number, isLeftOut, codes } = line;

  return (
    <Row gap="xs" style={styles.line}>
      <Row grow wrap gap="xs" style={styles.codes}>
        {isLeftOut ? (
          <SecretText tone="muted" style={styles.leftOut}>
            {text}
          </SecretText>
        ) : (
          codes.map((code, index) => (
            <SecretText key={index} style={styles.code}>
              {code}
            </SecretText>
          ))
        )}
      </Row>
      <IconButton
        icon={isLeftOut ? Undo2 : CircleMinus}
        tone={isLeftOut ? 'accent' : 'muted'}
        label={t(isLeftOut ? 'codes.putBack' : 'codes.leaveOut', { number })}
        onPress={onToggle}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, isRtl, radius, space, washes }) => ({
  line: { borderTopWidth: 1, borderColor: colors.divider },
  // The codes of a line stay in the order that they were typed in.
  codes: {
    flexDirection: isRtl ? 'row-reverse' : 'row',
    justifyContent: isRtl ? 'flex-end' : 'flex-start',
    paddingVertical: space.xs,
  },
  code: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.chip,
    backgroundColor: washes.accent,
  },
  leftOut: { textDecorationLine: 'line-through' },
}));
