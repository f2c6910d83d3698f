import type { ReactNode } from 'react';

import { useOnLeave } from '../../hooks/useOnLeave';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';
import type { IconComponent } from '../ui/text/Icon';

/** Something to do, which can be drawn as a button or as a sheet's option. */
export interface Action {
  icon: IconComponent;
  label: string;
  /** For a field's own sheet, whose title already names the field. */
  shortLabel?: string;
  danger?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: Action[];
  onClose: () => void;
}

/** Closes as soon as an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  useOnLeave(onClose);

  function choose({ onPress }: Action): void {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map((action) => (
        <SheetOption key={action.label} {...action} onPress={() => choose(action)} />
      ))}
    </Sheet>
  );
}
