import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FINDING_ORDERS, type FindingOrder } from '../../analysis/sortFindings';
import { IconButton } from '../ui/inputs/IconButton';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface SortButtonProps {
  order: FindingOrder;
  onChange: (order: FindingOrder) => void;
}

export function SortButton({ order, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(choice: FindingOrder): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <IconButton icon={ArrowDownUp} label={t('analysis.sort')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('analysis.sort')} onClose={() => setOpen(false)}>
          {FINDING_ORDERS.map((choice) => (
            <SheetOption
              key={choice}
              label={t(`analysis.orders.${choice}`)}
              selected={choice === order}
              onPress={() => choose(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
