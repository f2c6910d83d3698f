import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldOptions } from '../../vault/editing/draft';
import { labelProblem } from '../../vault/editing/draftProblems';
import { FIELD_KINDS } from '../../vault/model/entry';
import { Button } from '../ui/inputs/Button';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { TextField } from '../ui/inputs/TextField';
import { Column } from '../ui/layout/Column';
import { Section } from '../ui/layout/Section';

interface FieldOptionsFormProps {
  initial: FieldOptions;
  submitLabel: string;
  onSubmit: (options: FieldOptions) => void;
}

export function FieldOptionsForm({
  initial,
  submitLabel,
  onSubmit,
}: FieldOptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const [label, setLabel] = useState(initial.label);
  const [kind, setKind] = useState(initial.kind);
  const [hidden, setHidden] = useState(initial.hidden);
  const [wasSubmitted, setSubmitted] = useState(false);
  const problem = labelProblem(label);

  function submit(): void {
    setSubmitted(true);
    if (!problem) onSubmit({ label, kind, hidden });
  }

  return (
    <Column gap="lg">
      <TextField
        label={t('editor.label')}
        value={label}
        onChangeText={setLabel}
        autoFocus={initial.label === ''}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={submit}
        error={wasSubmitted && problem ? t(`problems.${problem}`) : null}
      />
      <Section title={t('editor.kind')}>
        <ChipWrap>
          {FIELD_KINDS.map((choice) => (
            <Chip
              key={choice}
              label={t(`kinds.${choice}`)}
              selected={choice === kind}
              onPress={() => setKind(choice)}
            />
          ))}
        </ChipWrap>
      </Section>
      <SettingSwitch
        title={t('editor.hidden')}
        description={t('editor.hiddenDescription')}
        value={hidden}
        onChange={setHidden}
      />
      <Button label={submitLabel} onPress={submit} />
    </Column>
  );
}
