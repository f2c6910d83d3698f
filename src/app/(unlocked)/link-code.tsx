import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { offerLink, type LinkOffer } from '../../actions/offerLink';
import { LinkCodeCard } from '../../components/link/LinkCodeCard';
import { Loading } from '../../components/ui/feedback/Loading';
import { Notice } from '../../components/ui/feedback/Notice';
import { Button } from '../../components/ui/inputs/Button';
import { Screen } from '../../components/ui/layout/Screen';
import { useApp } from '../../contexts/AppContext';

export default function LinkCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [offer, setOffer] = useState<LinkOffer | 'loading' | 'failed'>('loading');
  const isLoading = offer === 'loading';

  useEffect(() => {
    if (isLoading) offerLink(app).then(setOffer, () => setOffer('failed'));
  }, [app, isLoading]);

  return (
    <Screen title={t('linkCode.title')} onBack={router.back}>
      {offer === 'failed' && <Notice tone="danger" message={t('sync.failed')} />}
      {typeof offer === 'object' && <LinkCodeCard {...offer} />}
      {isLoading ? (
        <Loading />
      ) : (
        <Button
          label={t('linkCode.renew')}
          variant="secondary"
          onPress={() => setOffer('loading')}
        />
      )}
    </Screen>
  );
}
