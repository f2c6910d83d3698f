import { screen } from '@testing-library/react-native';

import { BACKUP_PASSWORD } from '../backups';
import { NEW_PASSWORD } from '../startingAgain';
import { PASSWORD } from '../stores';
import { openSetting, tap, type } from '../user';

/** Ends where the written file is offered. */
export async function exportWithMasterPassword() {
  await openSetting('Export backup');
  await type('Master password', PASSWORD);
  await tap('Export');
  await screen.findByText(/encrypted and checked/);
}

/** Picks the queued file and enters its password. */
export async function openBackupFile(password = BACKUP_PASSWORD) {
  await tap('Choose file');
  await type('Backup password', password);
  await tap('Open file');
}

/** From the preview of a restore on. */
export async function createRestoredVault() {
  await tap('Continue');
  await type('Master password', 'a new master password');
  await type('Confirm password', 'a new master password');
  await tap(/I understand/, 'checkbox');
  await tap('Create vault');
}

/** From the Unlock screen: the first step of Start again. */
export async function saveUnderNewPassword() {
  await tap('Forgot password?');
  await tap(/^Unlock with/);
  await type('New password', NEW_PASSWORD);
  await type('Confirm password', NEW_PASSWORD);
  await tap(/I understand/, 'checkbox');
  await tap('Save to folder');
}
