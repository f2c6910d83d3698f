import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewPassword } from './useNewPassword';
import { useTypedPassword } from './useTypedPassword';
import { useServices } from '../../contexts/AppContext';
import { generateWords } from '../../passwords/words';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Button } from '../ui/inputs/Button';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

/** Fills in a password of random words, and shows them so that the user can confirm it by hand. */
export function SuggestedWords({ input }: { input: NewPassword }): ReactNode {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const [words, setWords] = useTypedPassword();
  const isInUse = words !== '' && words === input.password;
  useAnnouncement(isInUse ? t('masterPassword.suggestedNote') : null);

  function suggest(): void {
    const next = generateWords(crypto).join(' ');
    setWords(next);
    input.setPassword(next);
    input.setRepeated('');
  }

  return (
    <Column gap="sm">
      <Button
        label={t(isInUse ? 'masterPassword.suggestOthers' : 'masterPassword.suggest')}
        icon={Dices}
        variant="secondary"
        size="small"
        onPress={suggest}
      />
      {isInUse && (
        <Card gap="sm">
          <Text variant="caption" tone="secondary">
            {t('masterPassword.suggestedNote')}
          </Text>
          <SecretText>{words}</SecretText>
        </Card>
      )}
    </Column>
  );
}
