import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import licences from '../../components/about/licences.json';
import { Card } from '../../components/ui/layout/Card';
import { Screen } from '../../components/ui/layout/Screen';
import { Text } from '../../components/ui/text/Text';

/** `npx tsx scripts/write-licences.ts` writes the list. */
export default function LicencesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('about.licences')} onBack={router.back}>
      {licences.map(({ names, licence, copyright }) => (
        <Card key={names} accessible gap="xs">
          <Text variant="label">{names}</Text>
          <Text variant="mono" tone="accent">
            {licence}
          </Text>
          {!!copyright && (
            <Text variant="caption" tone="muted">
              {copyright}
            </Text>
          )}
        </Card>
      ))}
    </Screen>
  );
}
