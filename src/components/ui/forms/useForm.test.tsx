import { fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderWithKit } from '../../../../test/renderWithKit';
import { settle, tap, type } from '../../../../test/user';
import { Notice } from '../feedback/Notice';
import { Button } from '../inputs/Button';
import { Checkbox } from '../inputs/Checkbox';
import { TextField } from '../inputs/TextField';
import { PageBody } from '../layout/PageBody';
import { Dialog } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';

const { measureLayout } = View.prototype;
const { scrollTo } = ScrollView.prototype;
const VISIBLE_HEIGHT = 400;
const MARGIN = 16;

const ignore = () => {};
const saveButton = <Button label="Save" onPress={ignore} />;
const Name = (props) => <TextField label="Name" value="" onChangeText={ignore} {...props} />;

function page(content, footer) {
  return (
    <PageBody
      footer={
        <>
          {footer}
          {saveButton}
        </>
      }
    >
      {content}
      <Button label="Scan" variant="secondary" onPress={ignore} />
    </PageBody>
  );
}

function renderForm(form) {
  renderWithKit(form);
  const [scrollView] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VISIBLE_HEIGHT } } });
}

async function changeTo(form) {
  screen.rerender(form);
  await settle();
}

/** Nothing has a place under Jest, so this answers for a view that is measured. */
const placedAt =
  (top, height = 100) =>
  (_within, answer) =>
    answer(0, top, 300, height);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  measureLayout.mockImplementation(placedAt(600));
});

it('scrolls to the highest of several problems', async () => {
  renderForm(page([<Name key="low" error="Too long" />, <Name key="high" error="Missing" />]));
  measureLayout.mockImplementationOnce(placedAt(900)).mockImplementationOnce(placedAt(500));

  await tap('Save');

  expect(scrollTo.mock.calls).toEqual([[{ y: 500 - MARGIN }]]);
});

it('shows the end of a field that is taller than the page, where its error is', async () => {
  renderForm(page(<Name error="Too long" />));
  measureLayout.mockImplementation(placedAt(0, 2000));

  await tap('Save');

  expect(scrollTo).toHaveBeenCalledWith({ y: 2000 + MARGIN - VISIBLE_HEIGHT });
});

it.each([
  ['an input', page(<Name error="Missing" />)],
  ['a checkbox', page(<Checkbox label="I agree" checked={false} error="Tick the box" />)],
  ['a notice of failure', page(<Notice tone="danger" message="Not a backup" />)],
  [
    'a problem in a sheet',
    <Sheet key="sheet" title="Rename">
      <Name error="Missing" />
      {saveButton}
    </Sheet>,
  ],
  [
    'a problem in a dialog',
    <Dialog key="dialog" icon={Trash} title="Rename" confirmLabel="Save" onConfirm={ignore}>
      <Name error="Missing" />
    </Dialog>,
  ],
])('scrolls to %s at every refusal', async (_name, form) => {
  renderForm(form);

  await tap('Save');
  await tap('Save');

  expect(scrollTo).toHaveBeenCalledTimes(2);
});

it.each(['Save', 'Scan'])('scrolls to a problem that comes some time after %s', async (button) => {
  renderForm(page(<Name />));
  await tap(button);

  await changeTo(page(<Name error="Unknown" />));

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('scrolls when the return key sends the form', async () => {
  renderForm(page(<Name error="Missing" onSubmitEditing={ignore} />));

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('holds still when the return key only leads to the next input', async () => {
  renderForm(page(<Name error="Missing" returnKeyType="next" onSubmitEditing={ignore} />));

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('holds still for a problem that comes of typing', async () => {
  renderForm(page(<Name />));
  await tap('Save');
  await type('Name', 'x');

  await changeTo(page(<Name error="Too short" />));

  expect(scrollTo).not.toHaveBeenCalled();
});

it('holds still for a button that does not send the form', async () => {
  renderForm(page(<Name error="Missing" />));

  await tap('Scan');

  expect(scrollTo).not.toHaveBeenCalled();
});

it('holds still for a failure in the footer, which is in view', async () => {
  renderForm(page(<Name />, <Notice tone="danger" message="Not saved" />));

  await tap('Save');

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls only once the keyboard has gone', async () => {
  let finishHiding;
  KeyboardController.dismiss.mockReturnValueOnce(new Promise((done) => (finishHiding = done)));
  renderForm(page(<Name error="Missing" />));
  await tap('Save');
  expect(scrollTo).not.toHaveBeenCalled();

  finishHiding();
  await settle();

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('leaves the keyboard alone when nothing is wrong', async () => {
  renderForm(page(<Name />));

  await tap('Save');

  expect(KeyboardController.dismiss).not.toHaveBeenCalled();
});
