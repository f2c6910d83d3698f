import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BAR_GROWTH_LIMIT } from '../../constants/typography';
import { formatBytes } from '../../i18n/formatBytes';
import type { LabelledFile } from '../../vault/model/fileRef';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';
import { Header } from '../ui/layout/Header';
import { OverlayTitle } from '../ui/overlays/OverlayTitle';
import { Text } from '../ui/text/Text';

interface ViewerHeaderProps {
  shown: LabelledFile;
  index: number;
  count: number;
  onClose: () => void;
  onOptions?: () => void;
}

export function ViewerHeader({
  shown,
  index,
  count,
  onClose,
  onOptions,
}: ViewerHeaderProps): ReactNode {
  const { t, i18n } = useTranslation();
  const size = formatBytes(shown.file.bytes, i18n);
  const place = count > 1 ? t('viewer.place', { number: index + 1, total: count, size }) : size;
  useAnnouncement(shown.label);

  return (
    <Header gap="md">
      <IconButton
        icon={X}
        label={t('common.close')}
        tone="default"
        washed
        round
        onPress={onClose}
      />
      <Column grow>
        <OverlayTitle
          role="heading"
          variant="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_GROWTH_LIMIT}
        >
          {shown.label}
        </OverlayTitle>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
          {place}
        </Text>
      </Column>
      {onOptions && (
        <IconButton
          icon={EllipsisVertical}
          label={t('viewer.options')}
          tone="default"
          onPress={onOptions}
        />
      )}
    </Header>
  );
}
