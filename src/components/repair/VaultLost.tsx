import { router } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Button } from '../ui/inputs/Button';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';

/** Stands in Welcome's place on a device whose vault is gone without anyone having deleted it. */
export function VaultLost({ cause }: { cause: 'damaged' | 'missing' }): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;

  const footer = (
    <>
      <Button
        label={t('welcome.restore')}
        size="large"
        onPress={() => router.navigate('/restore')}
      />
      {canSync && (
        <Button
          label={t('welcome.link')}
          variant="secondary"
          onPress={() => router.navigate('/link')}
        />
      )}
      <Button
        label={t('vaultLost.startEmpty')}
        variant="text"
        size="small"
        onPress={() => router.navigate('/set-password')}
      />
    </>
  );
  return (
    <Page>
      <PageBody footer={footer}>
        <EmptyState
          icon={DatabaseZap}
          title={t(`vaultLost.${cause}.title`)}
          message={t(`vaultLost.${cause}.message`)}
        />
      </PageBody>
    </Page>
  );
}
