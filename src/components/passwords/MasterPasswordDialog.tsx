import type { ReactNode } from 'react';

import { MasterPasswordField } from './MasterPasswordField';
import type { PasswordInput } from './usePasswordInput';
import { Dialog, type DialogProps } from '../ui/overlays/Dialog';

interface MasterPasswordDialogProps extends Omit<DialogProps, 'confirmDisabled' | 'onConfirm'> {
  input: PasswordInput;
  fieldLabel?: string;
}

/** A dialog that is confirmed with the master password. Its children go under the field. */
export function MasterPasswordDialog({
  input,
  fieldLabel,
  children,
  ...dialog
}: MasterPasswordDialogProps): ReactNode {
  const { busy, disabled } = input.button;

  return (
    <Dialog
      {...dialog}
      busy={busy || dialog.busy}
      confirmDisabled={disabled}
      onConfirm={input.submit}
    >
      <MasterPasswordField input={input} label={fieldLabel} />
      {children}
    </Dialog>
  );
}
