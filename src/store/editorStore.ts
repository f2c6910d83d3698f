import type { TFunction } from 'i18next';

import type { PresenceStore } from './presenceStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { randomId } from '../security/randomId';
import type { Services } from '../services/services';
import { addedField, blankFieldMaker } from '../vault/editing/blankFields';
import { withTemplate } from '../vault/editing/changeTemplate';
import {
  draftOf,
  hasUnsavedChanges,
  withFieldChanged,
  withFieldMoved,
  withFieldsAdded,
  withoutField,
  type Draft,
  type DraftField,
  type FieldOptions,
} from '../vault/editing/draft';
import { problemsOf, type DraftProblems } from '../vault/editing/draftProblems';
import { createDraftStash } from '../vault/editing/draftStash';
import { withNewTagAdded, withTags } from '../vault/editing/draftTags';
import {
  anotherLike,
  blankDraft,
  duplicateOf,
  withTitleSuggested,
} from '../vault/editing/newDraft';
import { saveDraft, type SaveOutcome } from '../vault/editing/saveDraft';
import type { CardColor } from '../vault/model/cardColors';
import type { Entry } from '../vault/model/entry';
import type { Role } from '../vault/model/roles';
import { templateOf, type TemplateName } from '../vault/model/templates';

export interface EditorState {
  draft: Draft | null;
  /** Found when the user first tries to save, and kept up to date from then on. */
  problems: DraftProblems | null;
  /** True when the draft came back from before a lock. */
  isResumed: boolean;
  isSaved: boolean;
  /** The field that was added last. Its input takes the focus. */
  addedId: string | null;
}

/** The entry being edited. It is set aside, sealed, whenever the user leaves the app. */
export interface EditorStore extends ReadableStore<EditorState> {
  startNew(template: TemplateName): void;
  startDuplicate(entry: Entry): void;
  startAnotherLike(entry: Entry): void;
  startEditing(entry: Entry): void;
  edit(edited: (draft: Draft) => Draft): void;
  setTitle(title: string): void;
  setTemplate(template: TemplateName): void;
  setColor(color: CardColor): void;
  addCustomField(options: FieldOptions): void;
  addTemplateFields(roles: Role[]): void;
  changeField(id: string, changes: Partial<DraftField>): void;
  moveField(id: string, step: -1 | 1): void;
  removeField(id: string): void;
  setTags(tags: string[]): void;
  typeNewTag(text: string): void;
  addNewTag(): void;
  /** A failed write rejects, and leaves both the draft and the stored entry as they were. */
  save(): Promise<SaveOutcome | 'invalid'>;
  /** Drops the draft, saved or not. After a lock there is none, and the one set aside stays. */
  close(): Promise<void>;
  setAside(): Promise<void>;
  /** Brings back the draft that was set aside, if there is one. */
  resume(): Promise<void>;
  /** The open draft, and the one that was set aside. */
  unsavedDrafts(): Promise<Draft[]>;
}

interface Dependencies {
  diagnostics: Diagnostics;
  presence: PresenceStore;
  session: SessionStore;
  t: TFunction;
  vault: VaultStore;
}

const CLOSED: EditorState = {
  draft: null,
  problems: null,
  isResumed: false,
  isSaved: false,
  addedId: null,
};

export function createEditorStore(
  { crypto }: Pick<Services, 'crypto'>,
  { diagnostics, presence, session, t, vault }: Dependencies,
): EditorStore {
  const store = createSecretStore(session, CLOSED);
  const stash = createDraftStash();

  const newId = (): string => randomId(crypto);
  const start = (draft: Draft): void => store.setState({ ...CLOSED, draft });
  const blankField = blankFieldMaker(t, newId);

  function addFields(fields: DraftField[]): void {
    edit((draft) => withFieldsAdded(draft, fields));
    store.setState({ addedId: fields[0]?.id ?? null });
  }

  function addTemplateFields(roles: Role[]): void {
    const { draft } = store.getState();
    if (draft) addFields(roles.map((role) => addedField(templateOf(draft), role, blankField)));
  }

  function tagged(draft: Draft): Draft {
    return withNewTagAdded(draft, vault.getState().entries, blankField);
  }

  /** The draft as it would be saved. */
  function completed(draft: Draft): Draft {
    return tagged(withTitleSuggested(draft, t));
  }

  function edit(edited: (draft: Draft) => Draft): void {
    const { draft, problems } = store.getState();
    if (!draft) return;
    const next = edited(draft);
    store.setState({
      draft: next,
      problems: problems && problemsOf(completed(next)),
      addedId: null,
    });
  }

  async function save(): Promise<SaveOutcome | 'invalid'> {
    const typed = store.getState().draft;
    const draft = typed && completed(typed);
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

  async function unsavedDrafts(): Promise<Draft[]> {
    const stashed = await stash.read(session.vault());
    return [store.getState().draft, stashed].filter((draft) => draft !== null);
  }

  return {
    ...store,
    startNew: (template) => start(blankDraft(newId(), template, blankField)),
    startDuplicate: (entry) => start(duplicateOf(entry, t, newId)),
    startAnotherLike: (entry) => start(anotherLike(entry, newId)),
    startEditing: (entry) => start(draftOf(entry)),
    edit,
    setTitle: (title) => edit((draft) => ({ ...draft, title })),
    setTemplate: (template) => edit((draft) => withTemplate(draft, template, blankField)),
    setColor: (color) => edit((draft) => ({ ...draft, color })),
    addCustomField: (options) => addFields([{ id: newId(), value: '', ...options }]),
    addTemplateFields,
    changeField: (id, changes) => edit((draft) => withFieldChanged(draft, id, changes)),
    moveField: (id, step) => edit((draft) => withFieldMoved(draft, id, step)),
    removeField: (id) => edit((draft) => withoutField(draft, id)),
    setTags: (tags) => edit((draft) => withTags(draft, tags, blankField)),
    typeNewTag: (newTag) => edit((draft) => ({ ...draft, newTag })),
    addNewTag: () => edit(tagged),
    save,
    close,
    setAside,
    resume,
    unsavedDrafts,
  };
}
