import { fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { readerMoves } from '../../../../test/phone/screenReader';
import { renderWithKit } from '../../../../test/renderWithKit';
import { hold, tap } from '../../../../test/user';
import { Button } from '../inputs/Button';
import { Touchable } from '../inputs/Touchable';

/** A row has a sheet of actions. One of them asks over the sheet, and one in its place. */
function ListScreen() {
  const [shown, show] = useState(['row']);
  const openSheet = () => show(['row', 'sheet']);
  return (
    <>
      {shown.includes('row') && (
        <Touchable
          aria-label="Visa"
          onPress={openSheet}
          onLongPress={openSheet}
          onAccessibilityAction={openSheet}
        />
      )}
      <Button label="Sort" onPress={() => {}} />
      {shown.includes('sheet') && (
        <Sheet title="Actions" onClose={() => show(['row'])}>
          <Button label="Ask over" onPress={() => show(['row', 'sheet', 'dialog'])} />
          <Button label="Ask instead" onPress={() => show(['row', 'dialog'])} />
        </Sheet>
      )}
      {shown.includes('dialog') && (
        <Dialog
          icon={Trash}
          title="Delete it?"
          confirmLabel="Delete"
          onConfirm={() => show([])}
          onCancel={() => show(shown.filter((part) => part !== 'dialog'))}
        />
      )}
    </>
  );
}

/** Taps each in turn, and gives the screen reader time to follow. */
async function goThrough(...names) {
  for (const name of names) {
    await tap(name);
    await readerMoves();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithKit(<ListScreen />);
});
afterEach(() => jest.clearAllMocks());

describe('opening', () => {
  it("moves the screen reader to a sheet's title", async () => {
    await tap('Visa');

    expect(await readerMoves()).toEqual(['Actions']);
  });

  it.each(['Ask over', 'Ask instead'])("moves it only to a dialog's title at %p", async (name) => {
    await goThrough('Visa');

    await tap(name);

    expect(await readerMoves()).toEqual(['Delete it?']);
  });
});

describe('closing', () => {
  const doAction = () => fireEvent(screen.getByLabelText('Visa'), 'accessibilityAction');

  it.each([
    ['a tap', () => tap('Visa')],
    ['a long press', () => hold('Visa')],
    ["a screen reader's action", doAction],
  ])('returns the screen reader to the control that opened it by %s', async (_way, open) => {
    await goThrough('Sort');
    await open();
    await readerMoves();

    await tap('Close');

    expect(await readerMoves()).toEqual(['Visa']);
  });

  it('returns it to the sheet that lay under the dialog', async () => {
    await goThrough('Visa', 'Ask over');

    await tap('Cancel');

    expect(await readerMoves()).toEqual(['Ask over']);
  });

  it("returns it to the screen when the dialog had taken the sheet's place", async () => {
    await goThrough('Visa', 'Ask instead');

    await tap('Cancel');

    expect(await readerMoves()).toEqual(['Visa']);
  });

  it('leaves it to the system when the control has gone', async () => {
    await goThrough('Visa', 'Ask over');

    await tap('Delete');

    expect(await readerMoves()).toEqual([]);
  });

  it('leaves it in an input that has just opened the keyboard', async () => {
    await goThrough('Visa');
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({});

    await tap('Close');

    expect(await readerMoves()).toEqual([]);
  });
});
