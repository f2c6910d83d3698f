import { createContext, use, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useOnLeave } from '../../hooks/useOnLeave';

type Revealed = StoreApi<{ ids: string[] }>;

const RevealedContext = createContext<Revealed | null>(null);

/**
 * Tells an entry's face which of its fields are revealed. They are masked again on leaving the
 * screen or the app. It holds a store, so that revealing one field renders no other.
 */
export function RevealedFields({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<Revealed>(() => createStore(() => ({ ids: [] as string[] })));
  useOnLeave(() => store.setState({ ids: [] }));

  return <RevealedContext value={store}>{children}</RevealedContext>;
}

function useRevealedStore(): Revealed {
  const store = use(RevealedContext);
  if (!store) throw new Error('A field must stand inside RevealedFields');
  return store;
}

export function useRevealedIds(): string[] {
  return useStore(useRevealedStore(), ({ ids }) => ids);
}

export function useFieldReveal(
  fieldId: string,
): [isRevealed: boolean, setRevealed: (isRevealed: boolean) => void] {
  const store = useRevealedStore();

  function setRevealed(isRevealed: boolean): void {
    const others = store.getState().ids.filter((id) => id !== fieldId);
    store.setState({ ids: isRevealed ? [...others, fieldId] : others });
  }

  return [useStore(store, ({ ids }) => ids.includes(fieldId)), setRevealed];
}
