import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Portal } from './Portal';
import { useAndroidBack } from './useAndroidBack';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useWithdrawSnackbarAction } from '../feedback/Snackbar';
import { FadeIn } from '../layout/FadeIn';

interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** What Dialog and Sheet share: a scrim, the ways to leave, and room for the keyboard. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  useAndroidBack(onDismiss);
  useWithdrawSnackbarAction();
  // This runs before the portal draws, so an input inside can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <FadeIn motion="still" style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => onDismiss()}
        style={styles.stage}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1 },
}));
