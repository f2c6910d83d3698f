import { act, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { tap, type } from '../user';
import { openViewer, pdf } from '../viewing';

async function openPdf({ content = pdf(), ...behaviour } = {}) {
  const prepare = async ({ phone }) => Object.assign(phone.sandbox, behaviour);
  const viewer = await openViewer({ Statement: content }, { prepare });
  const page = () => viewer.phone.sandbox.pages.get('pdf');
  return { ...viewer, page };
}

async function enter(password) {
  await type('PDF password', password);
  await tap('Open file');
}

it('hands all of a large PDF to its page, by way of no file', async () => {
  const content = pdf(1_000_000);

  const { phone, page } = await openPdf({ content });

  await waitFor(() => expect(page().file.equals(content.bytes)).toBe(true));
  expect(phone.faults.calls).not.toContain('files.create');
});

it('tells which page is in view', async () => {
  const { page } = await openPdf();

  act(() => page().tell({ type: 'place', page: 2, pages: 7, isZoomed: false }));

  expect(screen.getByText('Page 2 of 7')).toBeVisible();
});

it('leaves sideways drags to a zoomed PDF', async () => {
  const { page } = await openPdf();

  act(() => page().tell({ type: 'place', page: 1, pages: 1, isZoomed: true }));

  await waitFor(() => expect(getByGestureTestId('swipe').config.enabled).toBe(false));
});

it('refuses a wrong password', async () => {
  await openPdf({ pdfPassword: '19840612' });

  await enter('1984');

  expect(screen.getByText('That password doesn’t open this PDF.')).toBeVisible();
});

it('opens with the right password', async () => {
  await openPdf({ pdfPassword: '19840612' });

  await enter('19840612');

  expect(screen.queryByText('This PDF has a password')).toBeNull();
});

it('does not ask for the password again at a hand-over', async () => {
  await openPdf({ pdfPassword: '19840612' });
  await enter('19840612');

  await tap('Lock on close');

  expect(screen.queryByText('This PDF has a password')).toBeNull();
});

it('says so when the PDF is broken', async () => {
  await openPdf({ canDecode: false });

  expect(screen.getByText('This file can’t be shown')).toBeVisible();
});

it('warns when a page is left blank', async () => {
  const { page } = await openPdf();

  act(() => page().tell({ type: 'pageUndecodable' }));

  expect(screen.getByText(/^Some pages can’t be shown/)).toBeVisible();
});

it('opens it again on Retry after the system ended the page', async () => {
  const { page } = await openPdf();
  act(() => page().crash());

  await tap('Retry');

  expect(page().file).toHaveLength(2048);
});

it('closes a page that says something unknown', async () => {
  const { page } = await openPdf();

  act(() => page().tell({ type: 'place', page: 'Call this number' }));

  expect(screen.getByText('This file couldn’t be opened')).toBeVisible();
});

it('drops the page at a lock', async () => {
  const { app, page } = await openPdf();

  await act(async () => app.session.lock('app'));

  expect(page()).toBeUndefined();
});
