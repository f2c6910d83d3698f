import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useIsPro } from '../../hooks/useIsPro';
import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { Button } from '../ui/inputs/Button';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** Says how many entries fit on the free plan, while more than that are ticked. */
export function FreePlanRoom({ wanted }: { wanted: number }): ReactNode {
  const { t } = useTranslation();
  const { vault } = useApp();
  const isPro = useIsPro();
  const room = useStore(vault, ({ entries }) => Math.max(0, FREE_PLAN_ENTRIES - entries.length));
  if (isPro || wanted <= room) return null;

  return (
    <Row gap="sm" justify="space-between">
      <Text variant="label" tone="warning">
        {room > 0 ? t('importFromApp.room', { count: room }) : t('importFromApp.noRoom')}
      </Text>
      <Button
        label={t('list.upgrade')}
        variant="text"
        size="small"
        onPress={() => router.navigate('/paywall')}
      />
    </Row>
  );
}
