import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from '../ui/inputs/IconButton';
import { Row } from '../ui/layout/Row';

interface ViewerFooterProps {
  index: number;
  count: number;
  onGoTo: (index: number) => void;
}

export function ViewerFooter({ index, count, onGoTo }: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const homeBar = useSafeAreaInsets().bottom;

  return (
    <Row justify="space-between" style={{ padding: space.lg, marginBottom: homeBar }}>
      <IconButton
        icon={ChevronLeft}
        label={t('viewer.previous')}
        tone="default"
        mirrored
        disabled={index === 0}
        onPress={() => onGoTo(index - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('viewer.next')}
        tone="default"
        mirrored
        disabled={index === count - 1}
        onPress={() => onGoTo(index + 1)}
      />
    </Row>
  );
}
