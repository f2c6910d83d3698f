import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TypedPasswordField } from '../passwords/TypedPasswordField';
import { useTypedPassword } from '../passwords/useTypedPassword';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { PageBody } from '../ui/layout/PageBody';
import { Text } from '../ui/text/Text';

interface PdfPasswordProps {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPassword({ wasWrong, onSubmit }: PdfPasswordProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useTypedPassword();

  return (
    <PageBody>
      <Column gap="xs">
        <Text variant="heading">{t('viewer.pdf.protected')}</Text>
        <Text tone="secondary">{t('viewer.pdf.protectedMessage')}</Text>
      </Column>
      <TypedPasswordField
        label={t('viewer.pdf.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
        error={wasWrong ? t('viewer.pdf.wrongPassword') : null}
      />
      <Button label={t('import.open')} onPress={() => onSubmit(password)} />
    </PageBody>
  );
}
