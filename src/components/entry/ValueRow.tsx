import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Action } from './ActionSheet';
import { Mask } from './Mask';
import { TOUCH_TARGET } from '../../constants/layout';
import { makeStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../ui/inputs/IconButton';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

export interface ValueRowProps {
  label: string;
  hidden: boolean;
  isLarge?: boolean;
  /** Gives the value the card's whole width, under the buttons. */
  isBelow?: boolean;
  isRevealed: boolean;
  onReveal: (isRevealed: boolean) => void;
  link?: Action | null;
  copy?: Action;
  /** Makes the label and the value a button. */
  onPress?: () => void;
  /** The value. It is not rendered while it is masked. */
  children?: ReactNode;
}

export function ValueRow({
  label,
  hidden,
  isLarge,
  isBelow,
  isRevealed,
  onReveal,
  link,
  copy,
  onPress,
  children,
}: ValueRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMasked = hidden && !isRevealed;

  const words = (
    <>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {isMasked ? <Mask isLarge={isLarge} /> : !isBelow && children}
    </>
  );

  return (
    <>
      <Row align={isLarge ? 'center' : 'flex-start'}>
        {onPress ? (
          <Touchable
            accessibilityHint={t('entry.fieldHint')}
            onPress={onPress}
            style={styles.words}
          >
            {words}
          </Touchable>
        ) : (
          <View accessible style={styles.words}>
            {words}
          </View>
        )}
        <Row style={styles.buttons}>
          {/* The link comes first, so that the eye stays under the thumb when a reveal adds one. */}
          {link && <IconButton {...link} tone="accent" />}
          {hidden && (
            <RevealButton
              label={label}
              isRevealed={isRevealed}
              onPress={() => onReveal(!isRevealed)}
            />
          )}
          {copy && <IconButton {...copy} tone="accent" />}
        </Row>
      </Row>
      {!isMasked && isBelow && (
        // The label above is the same button, so a screen reader meets only the text here.
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.below}>
          {children}
        </Pressable>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  below: { paddingBottom: space.xs },
  buttons: { marginEnd: -space.md },
}));
