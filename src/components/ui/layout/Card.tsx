import type { ReactNode } from 'react';

import { Column, type ColumnProps } from './Column';
import { makeStyles } from '../../../contexts/ThemeContext';

export function Card({ gap = 'md', style, ...props }: ColumnProps): ReactNode {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
