import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { Button } from '../ui/inputs/Button';

/** The buttons on a device whose vault is gone. */
export function WaysBack(): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;

  return (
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
}
