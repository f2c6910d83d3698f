import { router } from 'expo-router';

import { useApp } from '../contexts/AppContext';
import { TEMPLATE_NAMES, type TemplateName } from '../vault/model/templates';

/** How a new entry starts. It holds no user text, so it can wait in the paywall's route. */
export type Addition = {
  adding: 'anything' | TemplateName | 'duplicate' | 'another';
  /** The entry to duplicate, or to add another like. */
  entryId?: string;
};

interface AddEntry {
  /** Opens the editor or, when the free plan is full, the paywall. */
  add(addition: Addition): void;
  /** Puts the editor in the paywall's place. */
  goOnAfterBuying(addition: Addition): void;
}

export function useAddEntry(): AddEntry {
  const { editor, vault } = useApp();

  /** With no draft, the editor asks what to add. */
  function startDraft({ adding, entryId }: Addition): void {
    const template = TEMPLATE_NAMES.find((name) => name === adding);
    const entry = vault.getState().entries.find(({ id }) => id === entryId);
    if (template) editor.startNew(template);
    if (entry && adding === 'duplicate') editor.startDuplicate(entry);
    if (entry && adding === 'another') editor.startAnotherLike(entry);
  }

  return {
    add(addition) {
      if (!vault.hasRoomFor(1)) return router.navigate({ pathname: '/paywall', params: addition });
      startDraft(addition);
      router.navigate('/editor');
    },
    goOnAfterBuying(addition) {
      startDraft(addition);
      router.replace('/editor');
    },
  };
}
