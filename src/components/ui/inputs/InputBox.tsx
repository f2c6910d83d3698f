import { type ReactNode, type Ref, use, useLayoutEffect, useState } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { useInputIdentity } from './useInputIdentity';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { FormContext } from '../forms/useForm';
import { Row } from '../layout/Row';
import { directionOf } from '../text/directionOf';

export interface InputBoxProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** For secrets: monospace, left to right, and with a keyboard that changes no character. */
  mono?: boolean;
  invalid?: boolean;
  /** A faint border, for a box that its icon already marks as an input. */
  quiet?: boolean;
  /** For long text: no box, the whole page to tap, and a height that grows with the text. */
  fillsPage?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Keeps the keyboard and autofill from learning, storing or correcting what is typed. What has no
 * prop is set in modules/plain-punctuation for iOS, and in modules/private-keyboard for Android.
 */
const PRIVATE_TYPING: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

/** Each platform's keyboard for a password in plain sight. It neither composes nor suggests. */
const VERBATIM_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** iOS reads writingDirection, and Android the direction of the view. */
const LEFT_TO_RIGHT: TextStyle = { direction: 'ltr', writingDirection: 'ltr' };

/** The app's only TextInput. Screens use it through TextField, PasswordField and SearchField. */
export function InputBox({
  value,
  onChangeText,
  mono,
  invalid,
  quiet,
  fillsPage,
  selection,
  leading,
  trailing,
  keyboardType,
  secureTextEntry,
  onFocus,
  onBlur,
  onSubmitEditing,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const { colors, type, isDark } = useTheme();
  const styles = useStyles();
  const form = use(FormContext);
  const isRevealedSecret = mono && !secureTextEntry;
  const keyboard = keyboardType ?? (isRevealedSecret ? VERBATIM_KEYBOARD : 'default');
  const { key, isFocused, setFocused } = useInputIdentity(keyboard, secureTextEntry);
  const noteDirection = props.multiline && !mono ? directionOf(value) : null;

  // Through a Portal, `value` arrives one render after the keystroke. TextInput would take that
  // for a refusal and put the old text back, moving the caret. So the keystroke stands in for it.
  const [justTyped, setJustTyped] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must last exactly one render
  useLayoutEffect(() => setJustTyped(null), [justTyped]);

  return (
    <Row
      align={props.multiline ? 'flex-start' : 'center'}
      style={[
        styles.box,
        quiet && styles.quiet,
        isFocused && styles.focused,
        invalid && styles.invalid,
        props.editable === false && styles.disabled,
        fillsPage && styles.page,
      ]}
    >
      {leading}
      <TextInput
        key={key}
        autoFocus={isFocused}
        {...PRIVATE_TYPING}
        keyboardType={keyboard}
        // Even `false` would clear the bits that choose this keyboard.
        secureTextEntry={keyboard === 'visible-password' ? undefined : secureTextEntry}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={justTyped ?? value}
        // A selection counts its places in `value`, so it waits for that.
        selection={justTyped === null ? selection : undefined}
        // The page scrolls instead, and keeps the caret above the keyboard.
        scrollEnabled={fillsPage ? false : undefined}
        onChangeText={(text) => {
          form?.edited();
          setJustTyped(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        onSubmitEditing={(event) => {
          if (onSubmitEditing && props.returnKeyType !== 'next') form?.submitted();
          onSubmitEditing?.(event);
        }}
        style={[
          styles.input,
          mono ? [type.secret, LEFT_TO_RIGHT] : type.input,
          props.multiline && styles.multiline,
          fillsPage && styles.pageInput,
          noteDirection && styles[noteDirection],
          style,
        ]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius, type, isRtl }) => ({
  box: {
    paddingEnd: space.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  quiet: { borderColor: colors.divider },
  // A shadow thickens the border without moving the text.
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  disabled: { opacity: 0.6, backgroundColor: colors.quiet },
  input: {
    flex: 1,
    minHeight: 48,
    padding: space.md,
    color: colors.text,
    // Unlike Text, an input never swaps left and right by itself.
    textAlign: isRtl ? 'right' : 'left',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  page: { flexGrow: 1, alignItems: 'stretch', paddingEnd: 0, borderWidth: 0, boxShadow: 'none' },
  pageInput: { padding: 0, lineHeight: type.heading.lineHeight },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
}));
