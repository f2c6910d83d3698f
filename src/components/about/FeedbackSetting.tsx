import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useApp } from '../../contexts/AppContext';
import { useCopy } from '../../hooks/useCopy';
import { useTask } from '../../hooks/useTask';
import { SettingCard, type Setting } from '../ui/layout/SettingCard';
import { SettingRow } from '../ui/layout/SettingRow';
import { Dialog } from '../ui/overlays/Dialog';
import { Text } from '../ui/text/Text';

export function FeedbackSetting(): ReactNode {
  const { t } = useTranslation();
  const { config, mail } = useServices();
  const { presence } = useApp();
  const copy = useCopy();
  const [showsAddress, setShowsAddress] = useState(false);
  const { feedbackAddress, platform, version } = config;
  const setting: Setting = { icon: Mail, hue: 'green', title: t('about.feedback') };

  const compose = useTask(async (to: string) => {
    const subject = t('about.feedbackSubject');
    const body = `\n\n${t('about.version', { version })} (${platform})`;
    const hasOpened = await presence
      .withSystemUi(() => mail.compose({ to, subject, body }))
      .catch(() => false);
    setShowsAddress(!hasOpened);
  });

  if (!feedbackAddress) {
    return <SettingCard {...setting} description={t('about.noAddress')} control={null} />;
  }
  return (
    <>
      <SettingRow
        {...setting}
        description={t('about.feedbackDescription')}
        onPress={() => compose.run(feedbackAddress)}
      />
      {showsAddress && (
        <Dialog
          icon={Mail}
          title={t('about.noMailTitle')}
          message={t('about.noMailMessage')}
          cancelLabel={t('common.close')}
          confirmLabel={t('about.copyAddress')}
          onCancel={() => setShowsAddress(false)}
          onConfirm={async () => setShowsAddress(!(await copy(feedbackAddress)))}
        >
          <Text variant="subtitle" align="center">
            {feedbackAddress}
          </Text>
        </Dialog>
      )}
    </>
  );
}
