import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { generatorModeFor } from './generatorOffer';
import type { DraftField } from '../../vault/editing/draft';
import { Generator } from '../generator/Generator';
import { Sheet } from '../ui/overlays/Sheet';

interface GeneratorSheetProps {
  field: DraftField;
  onInsert: (value: string) => void;
  onClose: () => void;
}

export function GeneratorSheet({ field, onInsert, onClose }: GeneratorSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('tabs.generator')} onClose={onClose}>
      <Generator
        initialMode={generatorModeFor(field)}
        action={{ label: t('generator.insert'), icon: Check, onUse: onInsert }}
      />
    </Sheet>
  );
}
