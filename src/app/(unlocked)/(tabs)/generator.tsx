import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Generator } from '../../../components/generator/Generator';
import { TabScreen } from '../../../components/ui/layout/TabScreen';
import { LockButton } from '../../../components/unlock/LockButton';
import { useCopy } from '../../../hooks/useCopy';

export default function GeneratorScreen(): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();

  return (
    <TabScreen
      title={t('tabs.generator')}
      subtitle={t('generator.subtitle')}
      actions={<LockButton />}
    >
      <Generator action={{ label: t('generator.copy'), icon: Copy, onUse: copy }} />
    </TabScreen>
  );
}
