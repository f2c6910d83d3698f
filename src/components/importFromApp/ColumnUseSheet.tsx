import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { labelOfUse } from './columnWords';
import {
  FIELD_USES,
  GENERAL_USES,
  isInSight,
  type ColumnUse,
} from '../../importers/tables/columnUses';
import { templateLabel } from '../../vault/model/templateWords';
import { Section } from '../ui/layout/Section';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

const OFFERED = [...GENERAL_USES, ...FIELD_USES.flatMap(({ roles }) => roles)];

interface ColumnUseSheetProps {
  name: string;
  use: ColumnUse;
  onChoose: (use: ColumnUse) => void;
  onClose: () => void;
}

export function ColumnUseSheet({ name, use, onChoose, onClose }: ColumnUseSheetProps): ReactNode {
  const { t } = useTranslation();

  function option(offered: ColumnUse): ReactNode {
    return (
      <SheetOption
        key={offered}
        label={labelOfUse(t, offered)}
        description={isInSight(offered) ? t('importColumns.notHidden') : undefined}
        selected={offered === use}
        onPress={() => onChoose(offered)}
      />
    );
  }

  // A column's name can give it a rarer field than those on offer.
  return (
    <Sheet title={name} onClose={onClose}>
      {!OFFERED.includes(use) && option(use)}
      {GENERAL_USES.map(option)}
      {FIELD_USES.map(({ template, roles }) => (
        <Fragment key={template}>
          <Section title={templateLabel(t, template)} />
          {roles.map(option)}
        </Fragment>
      ))}
    </Sheet>
  );
}
