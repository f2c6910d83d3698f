import Tag from 'lucide-react-native/icons/tag';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../contexts/AppContext';
import { fold } from '../../vault/fold';
import { tagsInUse, tagsOf } from '../../vault/tags';
import { NewTagField } from '../list/NewTagField';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { Section } from '../ui/layout/Section';

const MAX_OFFERED = 12;

export function TagsInput(): ReactNode {
  const { t } = useTranslation();
  const { editor, vault } = useApp();
  const entries = useStore(vault, (state) => state.entries);
  const inUse = useMemo(() => tagsInUse(entries), [entries]);
  const chosen = useStore(
    editor,
    useShallow(({ draft }) => (draft ? tagsOf(draft) : [])),
  );
  const typed = useStore(editor, ({ draft }) => draft?.newTag ?? '');
  const problem = useStore(editor, ({ problems }) => problems?.tags);
  const offered = inUse
    .filter((tag) => fold(tag).includes(fold(typed.trim())))
    .slice(0, MAX_OFFERED);

  function toggle(tag: string): void {
    if (chosen.includes(tag)) return editor.setTags(chosen.filter((other) => other !== tag));
    editor.setTags([...chosen, tag]);
    editor.typeNewTag('');
  }

  return (
    <Section title={t('roles.tags')}>
      <ChipWrap>
        {[...new Set([...offered, ...chosen])].map((tag) => (
          <Chip
            key={tag}
            icon={Tag}
            label={tag}
            selected={chosen.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </ChipWrap>
      <NewTagField
        value={typed}
        onChangeText={editor.typeNewTag}
        onAdd={editor.addNewTag}
        error={problem && t(`problems.${problem}`)}
      />
    </Section>
  );
}
