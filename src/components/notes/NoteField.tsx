import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteText } from './NoteText';
import { useNoteReveal } from './RevealedNotes';
import { useTheme } from '../../contexts/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import type { Field } from '../../vault/model/entry';
import { Mask } from '../entry/Mask';
import { IconButton } from '../ui/inputs/IconButton';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** A note among an entry's other fields. */
export function NoteField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const copy = useCopy();
  const { id: fieldId, label } = field;
  const [isRevealed, setRevealed] = useNoteReveal(entryId, fieldId);
  const isShown = isRevealed || !field.hidden;

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column grow gap="xxs">
          <Text variant="label" tone="muted">
            {label}
          </Text>
          {!isShown && <Mask />}
        </Column>
        <Row style={{ marginEnd: -space.sm }}>
          {field.hidden && (
            <RevealButton
              label={label}
              isRevealed={isRevealed}
              onPress={() => setRevealed(!isRevealed)}
            />
          )}
          <IconButton
            icon={Maximize2}
            tone="muted"
            label={t('notes.open', { label })}
            onPress={() => router.navigate({ pathname: '/note', params: { entryId, fieldId } })}
          />
          <IconButton
            icon={Copy}
            tone="accent"
            label={t('common.copy', { label })}
            onPress={() => copy(field.value)}
          />
        </Row>
      </Row>
      {isShown && <NoteText entryId={entryId} note={field} />}
    </Column>
  );
}
