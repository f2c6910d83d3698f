import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles } from '../../contexts/ThemeContext';
import { Checkbox } from '../ui/inputs/Checkbox';
import { Column } from '../ui/layout/Column';

interface SearchFooterProps {
  /** True while more results may still come. */
  isBusy: boolean;
  includesHidden: boolean;
  onIncludeHidden: (includesHidden: boolean) => void;
}

export function SearchFooter({
  isBusy,
  includesHidden,
  onIncludeHidden,
}: SearchFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column style={styles.footer}>
      <Checkbox
        label={t('search.inside')}
        description={t(isBusy ? 'search.busy' : 'search.insideDescription')}
        checked={includesHidden}
        onChange={onIncludeHidden}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  footer: {
    marginTop: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
