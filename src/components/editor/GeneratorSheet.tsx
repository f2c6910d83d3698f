import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DEFAULT_GENERATOR_OPTIONS,
  MIN_LENGTH,
  type GeneratorOptions,
} from '../../passwords/generator';
import type { DraftField } from '../../vault/editing/draft';
import { Generator } from '../generator/Generator';
import { Sheet } from '../ui/overlays/Sheet';

const DIGITS_ONLY: GeneratorOptions = {
  ...DEFAULT_GENERATOR_OPTIONS,
  length: MIN_LENGTH,
  upper: false,
  lower: false,
  symbols: false,
};

interface GeneratorSheetProps {
  field: DraftField;
  onInsert: (value: string) => void;
  onClose: () => void;
}

export function GeneratorSheet({
  field: { kind },
  onInsert,
  onClose,
}: GeneratorSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('tabs.generator')} onClose={onClose}>
      <Generator
        initialOptions={kind === 'pin' || kind === 'number' ? DIGITS_ONLY : undefined}
        action={{ label: t('generator.insert'), icon: Check, onUse: onInsert }}
      />
    </Sheet>
  );
}
