import type { ReactNode } from 'react';

import { FieldInputs } from './FieldInputs';
import { TemplateRow } from './TemplateRow';
import { TitleInput } from './TitleInput';

export function EntryForm(): ReactNode {
  return (
    <>
      <TemplateRow />
      <TitleInput />
      <FieldInputs />
    </>
  );
}
