import type { TFunction } from 'i18next';

import type { PresenceStore } from './presenceStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { randomId } from '../security/randomId';
import type { Services } from '../services/services';
import {
  draftOf,
  hasUnsavedChanges,
  withCategory,
  withField,
  withFieldChanged,
  withFieldMoved,
  withoutField,
  type Draft,
  type DraftField,
  type FieldOptions,
} from '../vault/editing/draft';
import { problemsOf, type DraftProblems } from '../vault/editing/draftProblems';
import { createDraftStash } from '../vault/editing/draftStash';
import { saveDraft, type SaveOutcome } from '../vault/editing/saveDraft';
import type { Category, Entry } from '../vault/model/entry';
import { ROLES, type Role } from '../vault/model/roles';

export interface EditorState {
  draft: Draft | null;
  /** Found when the user first tries to save, and kept up to date from then on. */
  problems: DraftProblems | null;
  /** True when the draft came back from before a lock. */
  isResumed: boolean;
  isSaved: boolean;
}

/** The entry being edited. It is set aside, sealed, whenever the user leaves the app. */
export interface EditorStore extends ReadableStore<EditorState> {
  startNew(category: Category): void;
  startEditing(entry: Entry): void;
  setTitle(title: string): void;
  setCategory(category: Category): void;
  addCustomField(options: FieldOptions): void;
  addTemplateField(role: Role): void;
  changeField(id: string, changes: Partial<DraftField>): void;
  moveField(id: string, step: -1 | 1): void;
  removeField(id: string): void;
  /** A failed write rejects, and leaves both the draft and the stored entry as they were. */
  save(): Promise<SaveOutcome | 'invalid'>;
  /** Drops the draft, saved or not. After a lock there is none, and the one set aside stays. */
  close(): Promise<void>;
  setAside(): Promise<void>;
  /** Brings back the draft that was set aside, if there is one. */
  resume(): Promise<void>;
}

interface Dependencies {
  diagnostics: Diagnostics;
  presence: PresenceStore;
  session: SessionStore;
  t: TFunction;
  vault: VaultStore;
}

const CLOSED: EditorState = { draft: null, problems: null, isResumed: false, isSaved: false };

export function createEditorStore(
  { crypto }: Pick<Services, 'crypto'>,
  { diagnostics, presence, session, t, vault }: Dependencies,
): EditorStore {
  const store = createSecretStore(session, CLOSED);
  const stash = createDraftStash();

  function templateField(role: Role): DraftField {
    return { id: randomId(crypto), label: t(`roles.${role}`), value: '', role, ...ROLES[role] };
  }

  function startNew(category: Category): void {
    const blank: Draft = { id: randomId(crypto), title: '', category, fields: [], base: null };
    store.setState({ ...CLOSED, draft: withCategory(blank, category, templateField) });
  }

  function edit(edited: (draft: Draft) => Draft): void {
    const { draft, problems } = store.getState();
    if (!draft) return;
    const next = edited(draft);
    store.setState({ draft: next, problems: problems && problemsOf(next) });
  }

  async function save(): Promise<SaveOutcome | 'invalid'> {
    const { draft } = store.getState();
    const problems = draft && problemsOf(draft);
    store.setState({ problems });
    if (!draft || problems) return 'invalid';

    const outcome = await vault.change(async (transaction): Promise<SaveOutcome> => {
      transaction.sql.onCommit(() => markSaved(draft));
      await stash.clear(transaction.sql, draft);
      if (!(await transaction.read(draft.id))) vault.requireRoomFor(1);
      return saveDraft(transaction, draft);
    });
    diagnostics.record({ name: 'save' });
    return outcome;
  }

  function markSaved({ id }: Draft): void {
    // After a lock, the editor may hold another draft by now.
    if (store.getState().draft?.id === id) store.setState({ isSaved: true });
  }

  async function close(): Promise<void> {
    const { draft, isSaved } = store.getState();
    if (!draft) return;
    // Android can take the screens down in the background. That is not the user giving up.
    if (!isSaved && !presence.getState().isActive) return store.setState({ isResumed: true });

    store.setState(CLOSED);
    await stash.discard(session.vault().database);
  }

  async function setAside(): Promise<void> {
    const { draft, isSaved } = store.getState();
    if (!draft || isSaved) return;
    if (hasUnsavedChanges(draft)) await stash.put(session.vault(), draft);
    else await stash.discard(session.vault().database);
  }

  async function resume(): Promise<void> {
    const draft = await stash.read(session.vault()).catch(() => null);
    if (!draft || !hasUnsavedChanges(draft) || store.getState().draft) return;
    store.setState({ draft, isResumed: true });
  }

  return {
    ...store,
    startNew,
    startEditing: (entry) => store.setState({ ...CLOSED, draft: draftOf(entry) }),
    setTitle: (title) => edit((draft) => ({ ...draft, title })),
    setCategory: (category) => edit((draft) => withCategory(draft, category, templateField)),
    addCustomField: (options) =>
      edit((draft) => withField(draft, { id: randomId(crypto), value: '', ...options })),
    addTemplateField: (role) => edit((draft) => withField(draft, templateField(role))),
    changeField: (id, changes) => edit((draft) => withFieldChanged(draft, id, changes)),
    moveField: (id, step) => edit((draft) => withFieldMoved(draft, id, step)),
    removeField: (id) => edit((draft) => withoutField(draft, id)),
    save,
    close,
    setAside,
    resume,
  };
}
