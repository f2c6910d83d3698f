// The forms that forms.spec.ts checks, by the screen that they start from. Each says, in string keys:
//   open     how to get from that screen to a form that will be refused
//   submit   the button that sends it
//   field    the control with the first problem
//   error    what that control then says
//   leave    the buttons that lead back to that screen
// `hasFooter: false` marks a form whose button scrolls with the rest.
import { protectedPdf } from './pdfs';
import { makePhoto, pickWith } from './photos';
import { writeBackup } from '../../src/backup/backupFile';
import { WIDE_MIN_WIDTH } from '../../src/constants/layout';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { nodeCrypto } from '../phone/crypto';
import { chooseFile } from '../screenshots/chooseFile';

const PASSWORD = 'walnut harbour lantern';

async function typeNewPassword({ type }, field, repeated = PASSWORD) {
  await type(field, PASSWORD);
  await type('masterPassword.repeat', repeated);
}

async function addToNewEntry(user, file) {
  await user.startEntry('pin');
  await user.tap('files.add');
  await pickWith(user, 'files.fromFiles', file);
  await user.tap('common.done');
}

export const FROM_WELCOME = {
  'set password, left empty': {
    open: ({ tap }) => tap('welcome.create'),
    submit: 'welcome.create',
    field: 'masterPassword.label',
    error: 'masterPassword.tooShort',
    leave: ['common.back'],
  },
  'set password, box not ticked': {
    async open(user) {
      await user.tap('welcome.create');
      await typeNewPassword(user, 'masterPassword.label');
    },
    submit: 'welcome.create',
    field: 'masterPassword.acknowledge',
    error: 'masterPassword.mustAcknowledge',
    leave: ['common.back'],
  },
  'backup password': {
    async open(user) {
      await user.tap('welcome.restore');
      await chooseFile(
        user,
        'backup.json',
        await writeBackup(nodeCrypto, backupOf([]), BACKUP_PASSWORD),
      );
      await user.type('backup.password', 'not the password');
    },
    submit: 'import.open',
    field: 'backup.password',
    error: 'backupErrors.wrongPassword',
    leave: ['common.back', 'common.back'],
  },
  'link code': {
    open: ({ tap }) => tap('welcome.link'),
    submit: 'common.continue',
    field: 'link.code',
    error: 'link.malformed',
    leave: ['common.back'],
  },
};

const MISSING_PASSWORD = { field: 'masterPassword.label', error: 'masterPassword.missing' };

export const FROM_UNLOCK = {
  unlock: { open() {}, submit: 'unlock.submit', ...MISSING_PASSWORD, leave: [], hasFooter: false },
};

export const FROM_VAULT = {
  'editor, no title': {
    open: ({ startEntry }) => startEntry('card'),
    submit: 'common.save',
    field: 'editor.title',
    error: 'problems.titleMissing',
    leave: ['common.back'],
  },
  'editor, bad date': {
    async open({ startEntry, type }) {
      await startEntry('card');
      await type('roles.expiry', '13/31');
      await type('editor.title', 'Debit');
    },
    submit: 'common.save',
    field: 'roles.expiry',
    error: 'problems.monthInvalid',
    leave: ['common.back', 'editor.discard'],
  },
  'note, no title': {
    open: ({ startEntry }) => startEntry('note'),
    submit: 'common.save',
    field: 'editor.title',
    error: 'problems.titleMissing',
    leave: ['common.back'],
  },
  'sheet for a new field': {
    async open({ startEntry, tap }) {
      await startEntry('card');
      await tap('editor.ownField');
    },
    submit: 'common.add',
    field: 'editor.label',
    error: 'problems.labelMissing',
    leave: ['common.close', 'common.back'],
    hasFooter: false,
  },
  'dialog that renames a tag': {
    async open({ page, startEntry, tap, type }) {
      const tag = 'House';
      await startEntry('pin');
      await type('editor.title', 'Garage');
      await type('tags.new', tag);
      await tap('common.save');
      await page.getByRole('heading', { name: 'Garage' }).first().waitFor();
      if (page.viewportSize().width < WIDE_MIN_WIDTH) await tap('common.back');
      await tap('tags.spoken', { tag });
      await tap('tags.renameTitle', { tag });
      await type('tags.name', '');
    },
    submit: 'tags.rename',
    field: 'tags.name',
    error: 'tags.nameMissing',
    leave: ['common.cancel'],
    hasFooter: false,
  },
  'dialog that renames a file': {
    async open(user) {
      const file = { name: 'key.txt', mimeType: 'text/plain', buffer: Buffer.from('4821') };
      await addToNewEntry(user, file);
      await user.holdFile(file.name);
      await user.tap('files.rename');
      await user.type('files.name', '');
    },
    submit: 'common.save',
    field: 'files.name',
    error: 'files.nameInvalid',
    leave: ['common.cancel', 'common.back', 'editor.discard'],
    hasFooter: false,
  },
  'stamp on a copy': {
    async open(user) {
      const file = await makePhoto(user.page);
      await addToNewEntry(user, file);
      await user.tap('files.open', { label: file.name });
      await user.tap('send.title');
      await user.type('send.recipient', 'Hotel Aurora '.repeat(8));
    },
    submit: 'exportBackup.share',
    field: 'send.recipient',
    error: 'send.tooLong',
    leave: ['common.back', 'common.close', 'common.back', 'editor.discard'],
  },
  'password of a PDF': {
    async open(user) {
      const buffer = Buffer.from(protectedPdf('19840612'));
      const file = { name: 'bank.pdf', mimeType: 'application/pdf', buffer };
      await addToNewEntry(user, file);
      await user.tap('files.open', { label: file.name });
      await user.type('viewer.pdf.password', 'not the password');
    },
    submit: 'import.open',
    field: 'viewer.pdf.password',
    error: 'viewer.pdf.wrongPassword',
    leave: ['common.close', 'common.back', 'editor.discard'],
    hasFooter: false,
  },
};

export const FROM_SETTINGS = {
  'change password': {
    async open(user) {
      await user.tap('changePassword.title');
      await user.type('changePassword.current', 'the current password');
      await typeNewPassword(user, 'changePassword.new', 'something else');
    },
    submit: 'changePassword.submit',
    field: 'masterPassword.repeat',
    error: 'masterPassword.mismatch',
    leave: ['common.back'],
  },
  'export with a separate password': {
    async open(user) {
      await user.tap('settings.backups');
      await user.tap('exportBackup.title');
      await user.press(user.t('exportBackup.separate'), 'switch');
      await typeNewPassword(user, 'backup.password');
    },
    submit: 'exportBackup.submit',
    ...MISSING_PASSWORD,
    leave: ['common.back', 'common.back'],
  },
  'dialog that turns biometrics on': {
    open: ({ press, t }) => press(t('biometrics.title'), 'switch'),
    submit: 'biometrics.turnOn',
    ...MISSING_PASSWORD,
    leave: ['common.cancel'],
    hasFooter: false,
  },
  'dialog that deletes the vault': {
    open: ({ tap }) => tap('deleteVault.title'),
    submit: 'common.delete',
    ...MISSING_PASSWORD,
    leave: ['common.cancel'],
    hasFooter: false,
  },
};
