import type { TFunction } from 'i18next';

import type { PresenceStore } from './presenceStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { randomId } from '../security/randomId';
import type { Services } from '../services/services';
import { withTemplate } from '../vault/editing/changeTemplate';
import {
  draftOf,
  hasUnsavedChanges,
  withFieldChanged,
  withFieldMoved,
  withoutField,
  withTags,
  type Draft,
  type DraftField,
  type FieldOptions,
} from '../vault/editing/draft';
import { problemsOf, type DraftProblems } from '../vault/editing/draftProblems';
import { createDraftStash } from '../vault/editing/draftStash';
import { anotherLike, duplicateOf, suggestedTitle } from '../vault/editing/newDraft';
import { saveDraft, type SaveOutcome } from '../vault/editing/saveDraft';
import type { Entry } from '../vault/model/entry';
import { ROLES, type Role } from '../vault/model/roles';
import { storedTemplate, templateOf, TEMPLATES, type TemplateName } from '../vault/model/templates';
import { roleLabel } from '../vault/model/templateWords';
import { parseTags, tagsInUse, tagsOf } from '../vault/tags';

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
  setTitle(title: string): void;
  setTemplate(template: TemplateName): void;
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

  function blankField(template: TemplateName, role: Role): DraftField {
    return { id: newId(), label: roleLabel(t, template, role), value: '', role, ...ROLES[role] };
  }

  function startNew(template: TemplateName): void {
    const fields = TEMPLATES[template].roles.map((role) => blankField(template, role));
    start({ id: newId(), title: '', ...storedTemplate(template), fields, base: null });
  }

  function addFields(fields: DraftField[]): void {
    edit((draft) => ({ ...draft, fields: [...draft.fields, ...fields] }));
    store.setState({ addedId: fields[0]?.id ?? null });
  }

  function addTemplateFields(roles: Role[]): void {
    const { draft } = store.getState();
    if (!draft) return;
    // Nobody adds "Hidden network" to say no.
    const valueOf = (role: Role): string => (role === 'wifiHidden' ? 'true' : '');
    addFields(
      roles.map((role) => ({ ...blankField(templateOf(draft), role), value: valueOf(role) })),
    );
  }

  function tagged(draft: Draft, tags: string[]): Draft {
    return withTags(draft, tags, blankField(templateOf(draft), 'tags'));
  }

  function withNewTagAdded({ newTag, ...draft }: Draft): Draft {
    if (!newTag) return draft;
    return tagged(draft, [
      ...tagsOf(draft),
      ...parseTags(newTag, tagsInUse(vault.getState().entries)),
    ]);
  }

  /** The draft as it would be saved. */
  function completed(draft: Draft): Draft {
    const isEmpty = draft.fields.every(({ value }) => value === '');
    const title = draft.title.trim() === '' && !isEmpty ? suggestedTitle(draft, t) : draft.title;
    return withNewTagAdded({ ...draft, title });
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

  return {
    ...store,
    startNew,
    startDuplicate: (entry) => start(duplicateOf(entry, t, newId)),
    startAnotherLike: (entry) => start(anotherLike(entry, newId)),
    startEditing: (entry) => start(draftOf(entry)),
    setTitle: (title) => edit((draft) => ({ ...draft, title })),
    setTemplate: (template) => edit((draft) => withTemplate(draft, template, blankField)),
    addCustomField: (options) => addFields([{ id: newId(), value: '', ...options }]),
    addTemplateFields,
    changeField: (id, changes) => edit((draft) => withFieldChanged(draft, id, changes)),
    moveField: (id, step) => edit((draft) => withFieldMoved(draft, id, step)),
    removeField: (id) => edit((draft) => withoutField(draft, id)),
    setTags: (tags) => edit((draft) => tagged(draft, tags)),
    typeNewTag: (newTag) => edit((draft) => ({ ...draft, newTag })),
    addNewTag: () => edit(withNewTagAdded),
    save,
    close,
    setAside,
    resume,
  };
}
