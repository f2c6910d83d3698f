import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { useTask } from '../../hooks/useTask';
import type { Box } from '../../vault/notes/checkboxes';
import type { Line } from '../../vault/notes/lines';
import { TickBox } from '../ui/inputs/TickBox';
import { Touchable } from '../ui/inputs/Touchable';
import { directionOf } from '../ui/text/directionOf';
import { Text } from '../ui/text/Text';

const BULLET = '•';
/** In spaces. Any deeper would leave a small phone no room for the words. */
const MAX_INDENT = 8;

interface NoteLineProps {
  line: Line;
  /** The way that the whole note runs. */
  direction: 'ltr' | 'rtl';
  box?: Box;
  onToggle: (box: Box) => Promise<void>;
}

export function NoteLine({ line, direction, box, onToggle }: NoteLineProps): ReactNode {
  const { space, isRtl } = useTheme();
  const styles = useStyles();
  const toggle = useTask(onToggle);
  const { kind, indent, marker, text } = line;
  if (kind === 'plain' && text.trim() === '') return <View style={styles.gap} />;

  const runsAgainstLayout = direction === (isRtl ? 'ltr' : 'rtl');
  const words = (
    <Text
      variant={kind === 'heading' ? 'heading' : 'body'}
      tone={box?.isTicked ? 'muted' : 'default'}
      align={runsAgainstLayout ? 'end' : 'start'}
      // A line without a letter is a code, which runs left to right.
      style={[
        kind === 'heading' ? styles.heading : styles.words,
        { writingDirection: directionOf(text) ?? 'ltr' },
      ]}
    >
      {text}
    </Text>
  );
  if (kind === 'plain' || kind === 'heading') return words;

  const inset = Math.min(indent.length, MAX_INDENT) * space.sm;
  const item = runsAgainstLayout
    ? [styles.reversedItem, { paddingEnd: inset }]
    : [styles.item, { paddingStart: inset }];

  if (box) {
    return (
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={box.isTicked}
        onPress={() => toggle.run(box)}
        style={[item, styles.checkbox]}
      >
        <TickBox checked={box.isTicked} />
        {words}
      </Touchable>
    );
  }
  return (
    <View accessible style={item}>
      <Text align="center" style={[styles.words, styles.marker, { writingDirection: direction }]}>
        {kind === 'bullet' ? BULLET : marker.trim()}
      </Text>
      {words}
    </View>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  gap: { height: space.md },
  heading: { paddingVertical: space.xs },
  words: { ...type.input, lineHeight: type.heading.lineHeight },
  item: { flexDirection: 'row', gap: space.xs },
  reversedItem: { flexDirection: 'row-reverse', gap: space.xs },
  checkbox: { alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  marker: { flexShrink: 0, minWidth: space.xl },
}));
