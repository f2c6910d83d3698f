import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Sheet } from '../overlays/Sheet';
import { SheetOption } from '../overlays/SheetOption';

interface SortButtonProps<Order> {
  orders: readonly Order[];
  chosen: Order;
  labelOf: (order: Order) => string;
  onChoose: (order: Order) => void;
}

/** For a header. It opens a sheet with the ways to sort. */
export function SortButton<Order extends string>({
  orders,
  chosen,
  labelOf,
  onChoose,
}: SortButtonProps<Order>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(order: Order): void {
    setOpen(false);
    onChoose(order);
  }

  return (
    <>
      <IconButton icon={ArrowDownUp} label={t('common.sort')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('common.sort')} onClose={() => setOpen(false)}>
          {orders.map((order) => (
            <SheetOption
              key={order}
              label={labelOf(order)}
              selected={order === chosen}
              onPress={() => choose(order)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
