import { useState, type ReactNode } from 'react';

import { ActionSheet, type Action } from './ActionSheet';
import { useCopyAction } from './useCopyAction';
import { useLinkAction } from './useLinkAction';
import { ValueRow, type ValueRowProps } from './ValueRow';
import type { Field } from '../../vault/model/entry';
import { wifiChoiceOf } from '../../vault/values/wifiOptions';

interface FieldRowProps extends Pick<
  ValueRowProps,
  'isLarge' | 'isBelow' | 'isRevealed' | 'onReveal' | 'children'
> {
  field: Field;
  /** The other ways to see the field, such as large type. Without any, it has no sheet. */
  views: Action[];
}

/** A field's row with its buttons, and the sheet that a tap on it opens. */
export function FieldRow({ field, views, ...props }: FieldRowProps): ReactNode {
  const { label, hidden } = field;
  const copy = useCopyAction(field);
  const link = useLinkAction(field, props.isRevealed || !hidden);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const row = { label, hidden, ...props };

  // Nobody copies or spells out a choice such as "Yes".
  if (wifiChoiceOf(field)) return <ValueRow {...row} />;

  const actions = [...views, copy, link]
    .filter((action) => action !== null)
    .map((action) => ({ ...action, label: action.shortLabel ?? action.label }));

  return (
    <>
      <ValueRow
        {...row}
        link={link}
        copy={copy}
        onPress={views.length > 0 ? () => setSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ActionSheet title={label} actions={actions} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
