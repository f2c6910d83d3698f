import { useState, type ReactNode } from 'react';

import { AddField } from './AddField';
import { ColorPicker } from './ColorPicker';
import { FieldInputs } from './FieldInputs';
import { InputsContext, type Inputs } from './inputOrder';
import { TagsInput } from './TagsInput';
import { TemplateRow } from './TemplateRow';
import { TitleInput } from './TitleInput';
import { DraftFiles } from '../files/DraftFiles';

/** `without` is the ID of a field that has a page of its own, before this one. */
export function EntryForm({ without }: { without?: string }): ReactNode {
  const [inputs] = useState<Inputs>(() => new Map());

  return (
    <InputsContext value={inputs}>
      <TemplateRow />
      <TitleInput isFirst={!without} />
      <FieldInputs without={without} />
      <ColorPicker />
      <AddField />
      <DraftFiles />
      <TagsInput />
    </InputsContext>
  );
}
