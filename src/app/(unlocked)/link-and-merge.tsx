import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '../../components/sync/CodeStep';
import { LinkStep } from '../../components/sync/LinkStep';
import { MergeStep } from '../../components/sync/MergeStep';
import { useSnackbar } from '../../components/ui/feedback/Snackbar';
import type { Invitation } from '../../sync/invitation';

/** Links a device that has a vault, and merges its entries in. */
export default function LinkAndMergeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [ownPassword, setOwnPassword] = useState<string | null>(null);
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const place = { steps: 3, onBack: router.back };

  function finish(): void {
    showSnackbar(t('link.done'));
    if (navigation.isFocused() && router.canGoBack()) router.back();
  }

  if (ownPassword === null) return <MergeStep step={1} {...place} onConfirmed={setOwnPassword} />;
  if (!invitation) return <CodeStep step={2} {...place} onClaimed={setInvitation} />;
  return (
    <LinkStep
      step={3}
      {...place}
      invitation={invitation}
      ownPassword={ownPassword}
      onLinked={finish}
    />
  );
}
