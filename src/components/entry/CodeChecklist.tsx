import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValue } from './FieldValue';
import { FieldView } from './FieldView';
import { useRecoveryCodes } from './useRecoveryCodes';
import { useTheme } from '../../contexts/ThemeContext';
import { useTask } from '../../hooks/useTask';
import type { Field } from '../../vault/model/entry';
import { codeSupplyOf, holdsMoreThan } from '../../vault/values/recoveryCodes';
import { Meter } from '../ui/feedback/Meter';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Checkbox } from '../ui/inputs/Checkbox';
import { Column } from '../ui/layout/Column';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/text/Text';

/** Recovery codes, to be used up one at a time. */
export function CodeChecklist({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { codes, remaining, tally, setUsed, copyNext } = useRecoveryCodes(entryId, field);
  const hasNext = remaining.length > 0;
  const { status } = codeSupplyOf(field);

  const summary = (
    <Column gap="md" style={{ paddingVertical: space.sm }}>
      <Text variant="subtitle">{tally}</Text>
      <Meter
        aria-hidden
        label={tally}
        segments={[
          {
            fraction: remaining.length / codes.length,
            tone: status === 'enough' ? 'accent' : 'warning',
          },
        ]}
      />
      {hasNext && <Button label={t('codes.copyNext')} icon={Copy} onPress={copyNext} />}
      {status === 'runningOut' && <Notice tone="warning" message={t('codes.few')} />}
      {status === 'allUsed' && <Notice tone="warning" message={t('analysis.advice.codes')} />}
    </Column>
  );

  return (
    <FieldView field={field} summary={summary} entryId={hasNext ? entryId : undefined}>
      <Column>
        {codes.map((code) => (
          <CodeCheckbox
            key={code}
            code={code}
            isUsed={!remaining.includes(code)}
            onChange={(isUsed) => setUsed(code, isUsed)}
          />
        ))}
        {holdsMoreThan(codes, field.value) && (
          <Section title={t('codes.asTyped')}>
            <FieldValue field={field} />
          </Section>
        )}
      </Column>
    </FieldView>
  );
}

interface CodeCheckboxProps {
  code: string;
  isUsed: boolean;
  onChange: (isUsed: boolean) => Promise<void>;
}

/** Each has a task of its own, so that a tap counts while another code is still being saved. */
function CodeCheckbox({ code, isUsed, onChange }: CodeCheckboxProps): ReactNode {
  const change = useTask(onChange);
  return <Checkbox secret label={code} checked={isUsed} onChange={change.run} />;
}
