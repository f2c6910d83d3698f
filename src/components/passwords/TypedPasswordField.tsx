import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { PasswordField } from '../ui/inputs/PasswordField';

/** A password field that is masked again once the user has left the app. */
export function TypedPasswordField(props: ComponentProps<typeof PasswordField>): ReactNode {
  const departures = useStore(useApp().presence, (presence) => presence.departures);
  return <PasswordField key={departures} {...props} />;
}
