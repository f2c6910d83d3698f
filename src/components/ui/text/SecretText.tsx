import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';

const LEFT_TO_RIGHT_MARK = '\u200E';

interface SecretTextProps extends Omit<TextProps, 'children' | 'selectable' | 'variant'> {
  children: string;
  size?: 'medium' | 'large';
}

/** A secret, in the order that it was typed. It can't be selected: a copy must clear itself. */
export function SecretText({
  children,
  size = 'medium',
  style,
  ...props
}: SecretTextProps): ReactNode {
  const { isRtl } = useTheme();
  const styles = useStyles();
  // Android ignores writingDirection, and takes each line's direction from its first letter.
  const shown = isRtl ? children.replace(/^/gm, LEFT_TO_RIGHT_MARK) : children;

  return (
    <Text {...props} selectable={false} style={[styles.secret, styles[size], style]}>
      {shown}
    </Text>
  );
}

const useStyles = makeStyles(({ type }) => ({
  secret: { ...type.secret, fontWeight: 'normal', writingDirection: 'ltr' },
  medium: { lineHeight: type.heading.lineHeight },
  large: { fontSize: type.title.fontSize, lineHeight: type.title.lineHeight },
}));
