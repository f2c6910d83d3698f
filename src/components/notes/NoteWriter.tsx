import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { NoteCount } from './NoteCount';
import { NoteCover } from './NoteCover';
import { NoteToolbar } from './NoteToolbar';
import { useDraftNote } from './useDraftNote';
import { useLineFormatting } from './useLineFormatting';
import { useApp } from '../../contexts/AppContext';
import type { DraftField } from '../../vault/editing/draft';
import type { LineKind } from '../../vault/notes/lines';
import { TitleInput } from '../editor/TitleInput';
import { Notice } from '../ui/feedback/Notice';
import { InputBox } from '../ui/inputs/InputBox';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Screen } from '../ui/layout/Screen';

/** With less room than this above the keyboard, only the toolbar rides on it. */
const MIN_ROOM_FOR_BUTTON = 400;

interface NoteWriterProps {
  noteId: string;
  /** The note's label, unless given. */
  title?: string;
  actions?: ReactNode;
  /** Asks for the entry's title above the note. */
  withTitleInput?: boolean;
  /** The button that ends the writing. */
  finish: ReactNode;
  /** Goes at the start of the page. */
  children?: ReactNode;
}

/** A note of the draft, on the whole screen. */
export function NoteWriter({ noteId, ...props }: NoteWriterProps): ReactNode {
  const note = useStore(useApp().editor, ({ draft }) =>
    draft?.fields.find(({ id }) => id === noteId),
  );
  return note && <WritingPage note={note} {...props} />;
}

function WritingPage({
  note,
  title,
  actions,
  withTitleInput,
  finish,
  children,
}: Omit<NoteWriterProps, 'noteId'> & { note: DraftField }): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const { isRevealed, setRevealed, isCovered, setText, error } = useDraftNote(note);
  const formatting = useLineFormatting(note.value, setText);
  const isCramped = useIsCramped();
  const { label } = note;

  function toggle(kind: LineKind): void {
    input.current?.focus();
    formatting.toggle(kind);
  }

  const footer = (
    <>
      {!isCovered && (
        <Column>
          <NoteCount text={note.value} />
          <NoteToolbar current={formatting.kind} onToggle={toggle}>
            {note.hidden && isRevealed && (
              <RevealButton label={label} isRevealed onPress={() => setRevealed(false)} />
            )}
          </NoteToolbar>
        </Column>
      )}
      <Column gap="sm" style={isCramped && !isCovered && { display: 'none' }}>
        {finish}
      </Column>
    </>
  );

  return (
    <Screen paper title={title ?? label} onBack={router.back} actions={actions} footer={footer}>
      {children}
      {withTitleInput && <TitleInput onNext={() => input.current?.focus()} />}
      {!!error && <Notice tone="danger" message={error} />}
      {isCovered ? (
        <NoteCover label={label} onReveal={() => setRevealed(true)} />
      ) : (
        <InputBox
          ref={input}
          multiline
          fillsPage
          autoFocus={!withTitleInput && note.value === ''}
          aria-label={label}
          placeholder={t('notes.placeholder')}
          {...formatting.inputProps}
        />
      )}
    </Screen>
  );
}

function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardState();
  return keyboard.isVisible && height - keyboard.height < MIN_ROOM_FOR_BUTTON;
}
