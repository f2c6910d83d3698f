import { useGlobalSearchParams, usePathname } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { useOnLeave } from '../../hooks/useOnLeave';

interface Revealed {
  entryId: string;
  fieldIds: string[];
}

const RevealedContext = createContext<[Revealed | null, (revealed: Revealed) => void] | null>(null);

/**
 * Keeps a note revealed between its entry, its reader and the editor. Any other screen hides it
 * again, and so does leaving the app.
 */
export function RevealedNotes({ children }: { children: ReactNode }): ReactNode {
  const [revealed, setRevealed] = useState<Revealed | null>(null);
  const isInFront = useIsInFront(revealed?.entryId);

  useOnLeave(() => setRevealed(null));
  if (revealed && !isInFront) setRevealed(null);

  return <RevealedContext value={[revealed, setRevealed]}>{children}</RevealedContext>;
}

function useIsInFront(entryId: string | undefined): boolean {
  const { isWide } = useTheme();
  const path = usePathname();
  const params = useGlobalSearchParams<{ entryId?: string }>();

  if (path === '/editor' || path === '/write-note') return true;
  if (path === '/note' || (path === '/' && isWide)) return params.entryId === entryId;
  return path === `/entry/${entryId}`;
}

/** A note's counterpart of `useReveal`. */
export function useNoteReveal(
  entryId: string,
  fieldId: string,
): [isRevealed: boolean, setRevealed: (isRevealed: boolean) => void] {
  const context = use(RevealedContext);
  if (!context) throw new Error('A note must stand inside RevealedNotes');
  const [revealed, setRevealed] = context;
  const fieldIds = revealed?.entryId === entryId ? revealed.fieldIds : [];
  const others = fieldIds.filter((id) => id !== fieldId);

  return [
    fieldIds.includes(fieldId),
    (isRevealed) => setRevealed({ entryId, fieldIds: isRevealed ? [...others, fieldId] : others }),
  ];
}
