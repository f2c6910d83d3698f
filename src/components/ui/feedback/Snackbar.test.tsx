import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useSnackbar } from './Snackbar';
import { renderWithKit } from '../../../../test/renderWithKit';
import { Button } from '../inputs/Button';

function CopyButton({ action }) {
  const show = useSnackbar();
  return <Button label="Copy" onPress={() => show('Copied', 'success', action)} />;
}

const copy = () => fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  renderWithKit(<CopyButton />);
});

it('goes away after three seconds', () => {
  copy();

  wait(3);

  expect(screen.queryByText('Copied')).toBeNull();
});

it('stays for three more seconds when it is shown again', () => {
  copy();
  wait(2);

  copy();
  wait(2);

  expect(screen.getByText('Copied')).toBeVisible();
});

it('is announced every time, even with the same words', () => {
  copy();
  copy();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Copied'], ['Copied']]);
});

describe('with an action', () => {
  const never = new Promise(() => undefined);
  const undo = () => screen.queryByRole('button', { name: 'Undo' });

  beforeEach(() => {
    screen.rerender(
      <CopyButton action={{ label: 'Undo', onPress: () => never, endsWith: never }} />,
    );
    copy();
    wait(1);
  });

  it('stays for ten seconds', () => {
    wait(8);
    expect(undo()).toBeVisible();

    wait(1);

    expect(undo()).toBeNull();
  });

  it('stays for as long as the action is at work', () => {
    fireEvent.press(undo());

    wait(60);

    expect(undo()).toBeBusy();
  });

  it('goes when its words are tapped', () => {
    fireEvent.press(screen.getByText('Copied'));

    expect(undo()).toBeNull();
  });

  it('announces the action too', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied. Undo');
  });

  it('moves the screen reader next to the action', () => {
    const [target, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;

    expect([target.props.children, event]).toEqual(['Copied', 'focus']);
  });
});
