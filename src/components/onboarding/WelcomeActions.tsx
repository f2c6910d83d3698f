import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { Button } from '../ui/inputs/Button';
import { Row } from '../ui/layout/Row';

/** Every way in is on every panel, so nobody has to page through them to get their vault back. */
export function WelcomeActions({ onNext }: { onNext?: () => void }): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;

  return (
    <>
      {onNext && <Button label={t('welcome.next')} size="large" onPress={onNext} />}
      <Button
        label={t('welcome.create')}
        variant={onNext ? 'secondary' : 'primary'}
        size="large"
        onPress={() => router.navigate('/set-password')}
      />
      <Row wrap justify="center">
        <Button
          label={t('welcome.restore')}
          variant="text"
          size="small"
          onPress={() => router.navigate('/restore')}
        />
        {canSync && (
          <Button
            label={t('welcome.link')}
            variant="text"
            size="small"
            onPress={() => router.navigate('/link')}
          />
        )}
      </Row>
    </>
  );
}
