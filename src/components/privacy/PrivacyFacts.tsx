import Activity from 'lucide-react-native/icons/activity';
import Copy from 'lucide-react-native/icons/copy';
import FileLock from 'lucide-react-native/icons/file-lock';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { REPORT_KEPT_DAYS } from '../../diagnostics/report';
import { DEFAULT_IDLE_SPACE_DAYS } from '../../sync/wire';
import { BenefitRow } from '../steps/BenefitRow';

/** What the app does with the user's data. docs/releasing.md gives the stores the same answers. */
export function PrivacyFacts(): ReactNode {
  const { t } = useTranslation();
  const { api, config } = useServices();
  const backups = t('privacy.backups.message');

  return (
    <>
      {api && (
        <BenefitRow
          icon={Activity}
          title={t('privacy.diagnostics.title')}
          message={t('privacy.diagnostics.message', { days: REPORT_KEPT_DAYS })}
        />
      )}
      <BenefitRow
        icon={Lock}
        title={t('privacy.vault.title')}
        message={t('privacy.vault.message')}
      />
      <BenefitRow
        icon={FileLock}
        title={t('privacy.backups.title')}
        message={config.platform === 'ios' ? `${backups} ${t('privacy.backups.iphone')}` : backups}
      />
      {api && (
        <BenefitRow
          icon={RefreshCw}
          title={t('sync.title')}
          message={`${t('privacy.sync.message')} ${t('sync.idle', { days: DEFAULT_IDLE_SPACE_DAYS })}`}
        />
      )}
      <BenefitRow
        icon={Copy}
        title={t('privacy.sharing.title')}
        message={t('privacy.sharing.message')}
      />
      <BenefitRow
        icon={Smartphone}
        title={t('privacy.device.title')}
        message={t('privacy.device.message')}
      />
    </>
  );
}
