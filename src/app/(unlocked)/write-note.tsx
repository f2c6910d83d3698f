import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteWriter } from '../../components/notes/NoteWriter';
import { Button } from '../../components/ui/inputs/Button';

/** Opens over the editor, which goes on guarding the draft and is the one to save it. */
export default function WriteNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  return (
    <NoteWriter
      noteId={fieldId}
      finish={<Button label={t('common.done')} onPress={router.back} />}
    />
  );
}
