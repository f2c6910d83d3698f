import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Row } from '../ui/layout/Row';

/** The privacy policy and the terms, each if this build has its address. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { config, links } = useServices();
  const showSnackbar = useSnackbar();
  const open = useTask(links.open, () => showSnackbar(t('about.notOpened'), 'warning'));

  function linkTo(page: string | null, label: string): ReactNode {
    return (
      page && <Button label={label} variant="text" size="small" onPress={() => open.run(page)} />
    );
  }

  return (
    <Row wrap justify="center">
      {linkTo(config.privacyPolicyPage, t('legal.privacyPolicy'))}
      {linkTo(config.termsPage, t('legal.terms'))}
    </Row>
  );
}
