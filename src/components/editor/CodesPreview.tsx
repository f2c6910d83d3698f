import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { useTask } from '../../hooks/useTask';
import { splitCodes } from '../../vault/values/recoveryCodes';
import { Button } from '../ui/inputs/Button';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

interface CodesPreviewProps {
  text: string;
  onPaste: (text: string) => void;
}

/** Shows how a block of recovery codes will be split, or offers to paste one. */
export function CodesPreview({ text, onPaste }: CodesPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useServices();
  const paste = useTask(async () => onPaste(await clipboard.paste()));

  if (text === '') {
    return (
      <Button
        label={t('common.paste')}
        icon={ClipboardPaste}
        variant="text"
        size="small"
        onPress={paste.run}
      />
    );
  }

  const codes = splitCodes(text);
  if (codes.length === 0) return null;

  return (
    <Card gap="sm">
      <Text variant="label" tone="secondary">
        {t('codes.split', { count: codes.length })}
      </Text>
      <Row wrap gap="xs">
        {codes.map((code) => (
          <SecretText key={code} style={styles.code}>
            {code}
          </SecretText>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space, washes }) => ({
  code: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.chip,
    backgroundColor: washes.accent,
  },
}));
