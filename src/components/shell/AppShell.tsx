import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppTheme } from './AppTheme';
import { CrashGuard } from './CrashGuard';
import { PrivacyCover } from './PrivacyCover';
import { useScreenGuard } from './useScreenGuard';
import { FONTS } from '../../constants/fonts';
import { useApp } from '../../contexts/AppContext';
import { SnackbarProvider } from '../ui/feedback/Snackbar';
import { OverlayHost } from '../ui/overlays/OverlayHost';

void SplashScreen.preventAutoHideAsync();

/** What stands around every screen. The splash stays up until there is a screen to show. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const hasStarted = useStore(useApp().session, ({ phase }) => phase !== 'starting');
  const [hasFonts, fontError] = useFonts({ ...FONTS, ...Feather.font });
  const isReady = hasStarted && (hasFonts || fontError !== null);

  useScreenGuard();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppTheme>
      <KeyboardProvider>
        <CrashGuard>
          <SnackbarProvider>
            <OverlayHost>{children}</OverlayHost>
          </SnackbarProvider>
        </CrashGuard>
        <PrivacyCover />
      </KeyboardProvider>
    </AppTheme>
  );
}
