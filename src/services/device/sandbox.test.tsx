import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform, TurboModuleRegistry } from 'react-native';

const mockDisk = { 'file:///cache/pdf': '<p>PDF</p>' };
jest.mock('../../../assets/pages/pdf.html', () => 'pdf', { virtual: true });
jest.mock('../../../assets/pages/stamp.html', () => 'stamp', { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => mockDisk[uri] })),
}));

// The library's JavaScript runs, and gives its verdict on each address to this native half.
const native = { shouldStartLoadWithLockIdentifier: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNCWebViewModule' ? native : getEnforcing(name)));
const { sandbox } = jest.requireActual('./sandbox');

function showFrame() {
  const listeners = { onMessage: jest.fn(), onFailure: jest.fn() };
  render(<sandbox.Frame ref={createRef()} html="<p>PDF</p>" {...listeners} />);
  const { props } = screen.UNSAFE_getByType('RNCWebView');
  const emit = (event, nativeEvent = {}) => act(async () => props[event]({ nativeEvent }));
  return { ...listeners, props, emit };
}

it("reads a page from the app's assets", async () => {
  expect(await sandbox.readPage('pdf')).toBe('<p>PDF</p>');
});

it('shows it in a web view that stores nothing', () => {
  expect(showFrame().props).toMatchObject({ incognito: true, newSource: { html: '<p>PDF</p>' } });
});

it('lets the page itself load', async () => {
  await showFrame().emit('onShouldStartLoadWithRequest', { url: 'about:blank', lockIdentifier: 1 });

  expect(native.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(true, 1);
});

it.each(['https://bank.example/', 'tel:555', 'file:///vault.db', 'data:text/html,a'])(
  'opens %s neither in the view nor in another app',
  async (url) => {
    await showFrame().emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 2 });

    expect(native.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(false, 2);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

it('passes on what the page says', async () => {
  const { emit, onMessage } = showFrame();

  await emit('onMessage', { data: 'ready' });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it("reports the end of the page's process", async () => {
  const { emit, onFailure } = showFrame();

  await emit(Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone');

  expect(onFailure).toHaveBeenCalled();
});
