import { act, screen, userEvent } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { renderWithKit } from '../../../../test/renderWithKit';
import { Button } from '../inputs/Button';
import { TextField } from '../inputs/TextField';

function DeleteDialog(props) {
  return <Dialog icon={Trash} title="Delete this entry?" confirmLabel="Delete" {...props} />;
}

/** A screen with a sheet, from which a dialog opens. */
function EntryScreen() {
  const [depth, setDepth] = useState(0);
  const [title, setTitle] = useState('');
  return (
    <>
      <Button label="More" onPress={() => setDepth(1)} />
      {depth >= 1 && (
        <Sheet title="Actions" onClose={() => setDepth(0)}>
          <Button label="Remove" onPress={() => setDepth(2)} />
        </Sheet>
      )}
      {depth === 2 && (
        <DeleteDialog onCancel={() => setDepth(1)}>
          <TextField label="Title" value={title} onChangeText={setTitle} />
        </DeleteDialog>
      )}
    </>
  );
}

const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const reachableButtons = () =>
  screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);

async function openDialogOverSheet() {
  renderWithKit(<EntryScreen />);
  await press('More');
  await press('Remove');
}

afterEach(() => jest.clearAllMocks());

it('hides everything under the dialog from screen readers', async () => {
  await openDialogOverSheet();

  expect(reachableButtons()).toEqual(['Cancel', 'Delete']);
});

it('gives the sheet back when the dialog over it is cancelled', async () => {
  await openDialogOverSheet();

  await press('Cancel');

  expect(reachableButtons()).toEqual(['Close', 'Remove']);
});

it('closes every overlay when its screen goes, as on locking', async () => {
  await openDialogOverSheet();

  screen.rerender(<Button label="Unlock" />);

  expect(reachableButtons()).toEqual(['Unlock']);
});

it('keeps the same input, and every character, while the user types in a dialog', async () => {
  await openDialogOverSheet();
  const input = screen.getByLabelText('Title');

  await userEvent.type(input, 'Visa');

  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('Visa');
});

it('puts the keyboard away when it opens', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderWithKit(<DeleteDialog />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    /** Android asks the newest listener first. True means that the press goes no further. */
    function pressBack() {
      const [, listener] = addListener.mock.lastCall;
      return act(async () => listener());
    }

    it('closes only the top overlay', async () => {
      await openDialogOverSheet();

      expect(await pressBack()).toBe(true);
      expect(reachableButtons()).toEqual(['Close', 'Remove']);
    });

    it('does nothing while the confirmed work runs', async () => {
      const onCancel = jest.fn();
      renderWithKit(<DeleteDialog busy onCancel={onCancel} />);

      expect(await pressBack()).toBe(true);
      expect(onCancel).not.toHaveBeenCalled();
    });
  });
}
