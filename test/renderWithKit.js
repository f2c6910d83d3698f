import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { SnackbarProvider } from '../src/components/ui/feedback/Snackbar';
import { OverlayHost } from '../src/components/ui/overlays/OverlayHost';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { createI18n } from '../src/i18n/i18n';

/** Renders a component with the providers that the base kit needs, and no store or service. */
export function renderWithKit(element, { direction = 'ltr' } = {}) {
  const i18n = createI18n();

  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider palette="light" face="archivo" direction={direction}>
          <SnackbarProvider>
            <OverlayHost>{children}</OverlayHost>
          </SnackbarProvider>
        </ThemeProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
