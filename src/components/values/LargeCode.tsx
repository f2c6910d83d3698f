import type { ComponentProps, ReactNode } from 'react';

import { makeStyles } from '../../contexts/ThemeContext';
import { SecretText } from '../ui/text/SecretText';

/** It starts large. Any more, and six digits would not fit on a small phone's line. */
const GROWTH_LIMIT = 1.4;
/** A longer code is set smaller, to stay on one line. */
const MAX_LENGTH = 8;

/** A PIN or code, to be read at a glance from arm's length. */
export function LargeCode(
  props: Omit<ComponentProps<typeof SecretText>, 'size' | 'style'>,
): ReactNode {
  const styles = useStyles();
  const style = props.children.length <= MAX_LENGTH && styles.code;
  return <SecretText {...props} size="large" maxFontSizeMultiplier={GROWTH_LIMIT} style={style} />;
}

const useStyles = makeStyles(({ type }) => ({
  code: { fontSize: type.display.fontSize, lineHeight: type.display.lineHeight, letterSpacing: 3 },
}));
