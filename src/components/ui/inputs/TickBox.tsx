import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { ICON_SIZE } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Column } from '../layout/Column';
import { Icon } from '../text/Icon';

/** The square of a checkbox. The row around it takes the tap. */
export function TickBox({ checked, invalid }: { checked: boolean; invalid?: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Column
      align="center"
      justify="center"
      style={[styles.box, checked && styles.checked, invalid && styles.invalid]}
    >
      {checked && <Icon icon={Check} size={ICON_SIZE.small} color={colors.onPrimary} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    width: 24,
    height: 24,
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
