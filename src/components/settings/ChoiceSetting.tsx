import { useState, type ReactNode } from 'react';

import { useTask } from '../../hooks/useTask';
import type { Setting } from '../ui/layout/SettingCard';
import { SettingRow } from '../ui/layout/SettingRow';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface ChoiceSettingProps<Value> extends Setting {
  choices: { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => Promise<void>;
}

/** A setting that shows its current choice, and opens a sheet with the others. */
export function ChoiceSetting<Value>({
  choices,
  chosen,
  onChoose,
  ...setting
}: ChoiceSettingProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const choose = useTask((value: Value) => {
    setOpen(false);
    return onChoose(value);
  });

  return (
    <>
      <SettingRow
        {...setting}
        value={choices.find(({ value }) => value === chosen)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={setting.title} onClose={() => setOpen(false)}>
          {choices.map(({ value, label }) => (
            <SheetOption
              key={label}
              label={label}
              selected={value === chosen}
              onPress={() => choose.run(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
