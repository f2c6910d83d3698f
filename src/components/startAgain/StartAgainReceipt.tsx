import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { START_AGAIN_STEPS } from './steps';
import { finishStartingAgain } from '../../actions/startAgain';
import { useApp } from '../../contexts/AppContext';
import { extrasInUse, type StartingAgain } from '../../store/settings';
import { ReceiptRow } from '../steps/ReceiptRow';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/text/Text';

export function StartAgainReceipt({ extras }: StartingAgain): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  // After an interruption, the user may have brought the vault back by sync.
  const inUse = extrasInUse(useStore(app.settings));
  const toSetUp = extras.filter((extra) => !inUse.includes(extra));

  return (
    <StepScreen
      step={START_AGAIN_STEPS}
      steps={START_AGAIN_STEPS}
      title={t('receipt.title')}
      message={t('startAgain.doneMessage')}
      footer={
        <Button label={t('receipt.open')} size="large" onPress={() => finishStartingAgain(app)} />
      }
    >
      <Text tone="secondary">{t('changePassword.backups')}</Text>
      {toSetUp.length > 0 && <Section title={t('startAgain.setUpAgain')} />}
      {toSetUp.map((extra) => (
        <ReceiptRow
          key={extra}
          label={t(`${extra}.title`)}
          value={t(extra === 'emergencySheet' ? 'emergencySheet.fillIn' : 'common.off')}
        />
      ))}
      {toSetUp.includes('sync') && <Notice message={t('startAgain.otherDevices')} />}
    </StepScreen>
  );
}
