import type { ReactNode } from 'react';

import { Column } from './Column';
import { Row } from './Row';
import type { Hue } from '../../../constants/colors';
import { makeStyles } from '../../../contexts/ThemeContext';
import { TickBox } from '../inputs/TickBox';
import { Touchable } from '../inputs/Touchable';
import type { IconComponent } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { useHasLargeText } from '../text/useHasLargeText';

interface ListRowProps {
  icon: IconComponent;
  hue?: Hue;
  title: string;
  subtitle?: string;
  /** Follows the subtitle, or goes under it where there is no room. */
  badge?: ReactNode;
  trailing?: ReactNode;
  selected?: boolean;
  /** Given while rows are being selected, which makes this one a checkbox. */
  checked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Names the long press in a screen reader's list of actions. */
  longPressLabel?: string;
}

export function ListRow({
  icon,
  hue,
  title,
  subtitle,
  badge,
  trailing,
  selected,
  checked,
  onPress,
  onLongPress,
  longPressLabel,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {isCheckbox && <TickBox checked={checked} />}
      {!hasLargeText && <IconTile icon={icon} hue={hue} />}
      <Row grow wrap gap="xs">
        <Column style={styles.words}>
          <Text variant="subtitle">{title}</Text>
          <Row wrap style={styles.details}>
            {!!subtitle && <Text tone="muted">{subtitle}</Text>}
            {badge}
          </Row>
        </Column>
        {trailing}
      </Row>
    </>
  );

  if (!onPress) return <Column style={styles.row}>{content}</Column>;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-selected={selected}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'longpress') onLongPress?.();
      }}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.row, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, washes, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    // The highlight reaches into the gutter, so that the tile lines up with the rest of the page.
    marginHorizontal: -space.sm,
    borderRadius: radius.card,
  },
  // At large text sizes a wide badge drops below the words.
  words: { flexGrow: 1, flexBasis: '60%' },
  details: { columnGap: space.sm, rowGap: space.xxs },
  selected: { backgroundColor: washes.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
}));
