import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValue } from './FieldValue';
import { FieldView, type FieldViewProps } from './FieldView';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import { useTask } from '../../hooks/useTask';
import { pause } from '../../lib/slices';
import {
  holdsMoreThan,
  remainingCodes,
  splitCodes,
  withCodeUsed,
} from '../../vault/values/recoveryCodes';
import { Meter } from '../ui/feedback/Meter';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Checkbox } from '../ui/inputs/Checkbox';
import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/text/Text';

const FEW_CODES = 2;
/** Or a double tap would use up a code that never reaches the user. */
const REST_MILLISECONDS = 800;

interface CodeChecklistProps extends Pick<FieldViewProps, 'field' | 'onLargeType'> {
  entryId: string;
}

/** Recovery codes, to be used up one at a time. */
export function CodeChecklist({ entryId, field, onLargeType }: CodeChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { vault } = useApp();
  const copy = useCopy();
  const codes = splitCodes(field.value);
  const remaining = remainingCodes(field);
  const [nextCode] = remaining;
  const isRunningOut = remaining.length <= FEW_CODES;
  const tally = t('codes.left', { remaining: remaining.length, total: codes.length });

  function setUsed(code: string, isUsed: boolean): Promise<void> {
    return vault.mark(entryId, (entry) => ({
      ...entry,
      fields: entry.fields.map((stored) =>
        stored.id === field.id ? withCodeUsed(stored, code, isUsed) : stored,
      ),
    }));
  }

  const tick = useTask(setUsed);
  const copyNext = useTask(async () => {
    if (nextCode && (await copy(nextCode))) await setUsed(nextCode, true);
    await pause(REST_MILLISECONDS);
  });

  const summary = (
    <Column gap="md" style={{ paddingVertical: space.xs }}>
      <Divider />
      <Text variant="subtitle">{tally}</Text>
      <Meter
        aria-hidden
        label={tally}
        segments={[
          { fraction: remaining.length / codes.length, tone: isRunningOut ? 'warning' : 'accent' },
        ]}
      />
      {isRunningOut && <Notice tone="warning" message={t('codes.few')} />}
      <Button label={t('codes.copyNext')} icon={Copy} disabled={!nextCode} onPress={copyNext.run} />
    </Column>
  );

  return (
    <FieldView field={field} summary={summary} onLargeType={onLargeType}>
      <Column>
        {codes.map((code) => (
          <Checkbox
            key={code}
            secret
            label={code}
            checked={!remaining.includes(code)}
            onChange={(isUsed) => tick.run(code, isUsed)}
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
