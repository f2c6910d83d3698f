import { act, screen } from '@testing-library/react-native';

import { stayAway, unlock } from '../app';
import { openBackupFile } from '../flows/backupSteps';
import { encodePicture } from '../phone/pictures';
import { openSetting, openTab, settle, tap, tapInTurn, type } from '../user';

export const SECRETS = {
  title: 'Quokka-title',
  label: 'Narwhal-label',
  value: 'Axolotl-value',
  editedValue: 'Pangolin-value',
  movedInValue: 'Capybara-value',
  photo: 'Gharial-photo',
  fileName: 'Wombat-file-name',
  fileText: 'Margay-file-text',
  search: 'Okapi-search',
  masterPassword: 'Tapir-master-password',
  newPassword: 'Ibex-master-password',
  backupPassword: 'Dugong-backup-password',
};

async function setUpVault() {
  await type('Master password', SECRETS.masterPassword);
  await type('Confirm password', SECRETS.masterPassword);
  await tap(/I understand/, 'checkbox');
  await tapInTurn('Create vault', 'Not now', 'Open vault');
}

export async function createVault() {
  await tap('Create vault');
  await setUpVault();
}

async function addCard() {
  await tapInTurn('Add entry', 'Card');
  await type('Title', SECRETS.title);
  await type('Expiry date', '2077-08');
  await tap('Your own field');
  await type('Label', SECRETS.label);
  await tap('Add');
  await type(SECRETS.label, SECRETS.value);
  await tap('Save');
}

async function editAcrossLock(phone) {
  await tap('Edit');
  await type(SECRETS.label, SECRETS.editedValue);
  await stayAway(phone, 61);
  await unlock(SECRETS.masterPassword);
  await tapInTurn('Save', 'Back');
}

async function search() {
  await type('Search entries', SECRETS.search);
  await settle();
}

async function handOver() {
  await type('Search entries', '');
  await tapInTurn(new RegExp(SECRETS.title), `Copy ${SECRETS.label}`);
  await tapInTurn(SECRETS.label, 'Show in large type', 'Back');
}

/** A thumbnail of the test phone's photo holds the same mark as the photo. */
async function addAndViewFiles(phone) {
  phone.pictures.queuePick(encodePicture({ shows: SECRETS.photo }));
  await tapInTurn('More options', 'Add a photo or file', 'Choose photos', 'Done');
  phone.files.queuePick(SECRETS.fileName, SECRETS.fileText, 'text/plain');
  await tapInTurn('Add a photo or file', 'Choose a file', 'Done', 'Open Photo 1', 'Next file');
  await screen.findByText(SECRETS.fileText);
  await tap('Close');
}

async function deleteAndRestore() {
  await tapInTurn(
    'More options',
    'Earlier versions',
    new RegExp(`^Changed: ${SECRETS.label}`),
    'Back',
    'Back',
  );
  await tapInTurn('More options', 'Delete entry', 'Delete', 'Yes, delete');
  await openSetting('Recently deleted');
  await tapInTurn(SECRETS.title, 'Restore entry', 'Back');
}

async function importFromOtherApp(phone) {
  const sheet = `Title,Network name,Wi-Fi password\nHome,Birch,${SECRETS.movedInValue}`;
  phone.files.queuePick('networks.csv', sheet);
  await openSetting('Import from another app');
  await tapInTurn('Choose file', 'Continue');
  await tapInTurn('Import 1 entry', 'Open vault');
  await tapInTurn(/Home/, 'Show Wi-Fi password', 'Show QR code', 'Back', 'Back');
}

async function generateAndAnalyse() {
  await openTab('Generator');
  await tapInTurn('Generate', 'Copy');
  await openTab('Security');
  await tapInTurn('See plans', 'Subscribe');
}

async function turnOnAutomaticBackups(phone) {
  phone.folders.queuePick();
  await openSetting('Automatic backups');
  await tap('Choose folder');
  await type('Master password', SECRETS.masterPassword);
  await tapInTurn('Turn on', 'Done', 'Back');
}

async function goThroughSettings() {
  await openSetting('Biometric unlock', 'switch');
  await type('Master password', SECRETS.masterPassword);
  await tap('Turn on');
  await openSetting('Expiry reminders', 'switch');
  await openSetting('Emergency sheet');
  await tapInTurn('Print', 'I have filled it in and put it away');
  await openSetting('Send feedback');
  await tap('Rate the app');
  await openSetting('Change master password');
  await type('Current password', SECRETS.masterPassword);
  await type('New password', SECRETS.newPassword);
  await type('Confirm password', SECRETS.newPassword);
  await tap('Change password');
}

async function pickSharedBackup({ files }) {
  files.queuePick('backup.json', files.shared[0].bytes);
  await openBackupFile(SECRETS.backupPassword);
}

async function exportAndImport(phone) {
  await openSetting('Export backup');
  await tap('Use a separate password', 'switch');
  await type('Backup password', SECRETS.backupPassword);
  await type('Confirm password', SECRETS.backupPassword);
  await type('Master password', SECRETS.newPassword);
  await tapInTurn('Export', 'Share or save', 'Yes, it’s saved', 'Done', 'Import backup');
  await pickSharedBackup(phone);
  await tapInTurn('Merge', 'Open vault');
}

export async function syncAndOfferLink() {
  await openSetting('Devices and rescue code');
  await tap('Sync this vault', 'switch');
  await tapInTurn('No, this is the first', 'Print', 'I have kept it', 'Done');
  await screen.findByText('Up to date');
  await tap('Add another device');
  await screen.findByRole('img', { name: 'Add another device' });
  await tapInTurn('Back', 'Back');
}

async function startOverFromBackup(phone) {
  await openSetting('Delete vault');
  await type('Master password', SECRETS.newPassword);
  await tapInTurn('Delete', 'Restore from backup');
  await pickSharedBackup(phone);
  await tap('Continue');
  await setUpVault();
}

async function crash({ runtime }) {
  act(() => runtime.crash(new TypeError(Object.values(SECRETS).join(' '))));
  await settle();
}

/** Each stop begins on the screen where the one before it ends. */
export const DAILY_USE = [
  createVault,
  addCard,
  editAcrossLock,
  search,
  handOver,
  addAndViewFiles,
  deleteAndRestore,
  importFromOtherApp,
  generateAndAnalyse,
  turnOnAutomaticBackups,
  goThroughSettings,
  exportAndImport,
];
export const BAD_DAY = [startOverFromBackup, crash];
