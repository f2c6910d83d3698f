import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ICON_SIZE } from '../../constants/layout';
import { Icon } from '../ui/text/Icon';

/** Marks a row whose entry has files. */
export function Paperclip(): ReactNode {
  const { t } = useTranslation();

  return (
    <View collapsable={false} role="img" aria-label={t('files.has')}>
      <Icon icon={PaperclipIcon} size={ICON_SIZE.small} />
    </View>
  );
}
